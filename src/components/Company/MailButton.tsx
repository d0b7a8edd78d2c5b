import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { composeMail, copyText } from '../../hooks/handoffs';
import { mailAsText } from '../../rules/handoffs/mailLinks';
import { theme } from '../../theme';
import type { Mail } from '../../types/handoffs';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

type Props = { label: string; copyName: string; mail: Mail };

/** A prefilled mail, with Copy beside it for a mail app that turns out to have no account. */
export default function MailButton({
  label,
  copyName,
  mail,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label={label}
        look="outline"
        icon="email-edit-outline"
        onPress={() => composeMail(mail)}
        style={styles.button}
      />
      <IconButton
        icon="content-copy"
        name={copyName}
        onPress={() => copyText(mailAsText(mail))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    marginRight: -theme.space.md,
  },
  button: { flex: 1 },
});
