import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPANY } from '../../constants/company';
import { callNumber, composeMail, openMap } from '../../hooks/handoffs';
import { blankMailTo } from '../../rules/handoffs/messages';
import { theme } from '../../theme';
import Button from '../ui/Button';
import Columns from '../ui/Columns';

const { contact, office } = COMPANY;

export default function FirmActions(): ReactElement {
  return (
    <Columns minWidth={72}>
      <Button
        label="Call"
        icon="phone"
        style={styles.tile}
        onPress={() => callNumber(contact.phone)}
      />
      <Button
        label="E-mail"
        icon="email"
        style={styles.tile}
        onPress={() => composeMail(blankMailTo(contact.email))}
      />
      <Button
        label="Map"
        icon="map-marker"
        style={styles.tile}
        onPress={() => openMap(office.addressText)}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'column',
    gap: theme.space.xs,
    paddingVertical: theme.space.md,
  },
});
