import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FirmActions from '../../components/Company/FirmActions';
import FirmContact from '../../components/Company/FirmContact';
import FirmProfile from '../../components/Company/FirmProfile';
import ActionRow from '../../components/ui/ActionRow';
import ScrollScreen from '../../components/ui/ScrollScreen';
import Typography from '../../components/ui/Typography';
import { COMPANY } from '../../constants/company';
import { useWaitingCount } from '../../hooks/inquiries';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

function InquiriesLink({ onPress }: { onPress: () => void }): ReactElement {
  const waiting = useWaitingCount();
  return (
    <ActionRow
      label="Inquiries"
      icon="inbox-outline"
      hint={
        waiting === undefined
          ? 'Saved on this device'
          : `${waiting || 'None'} waiting for a follow-up`
      }
      onPress={onPress}
    />
  );
}

export default function Company({
  navigation,
}: ScreenProps<'Company'>): ReactElement {
  return (
    <ScrollScreen title="Company">
      <View style={styles.actions}>
        <Typography variant="display" level={2}>
          {COMPANY.name}
        </Typography>
        <FirmActions />
        <ActionRow
          label="Send inquiry"
          icon="message-plus-outline"
          hint="Save it here, then e-mail it if you wish"
          onPress={() => navigation.navigate('InquiryForm')}
        />
        <InquiriesLink onPress={() => navigation.navigate('Inquiries')} />
      </View>
      <FirmContact />
      <FirmProfile />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ actions: { gap: theme.space.md } });
