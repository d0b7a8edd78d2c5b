import type { ReactElement } from 'react';
import { callNumber, composeMail } from '../../hooks/handoffs';
import type { Mail } from '../../types/handoffs';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import CopyableFact from './CopyableFact';

type Props = { phone: string | null; mail: Mail; mailLabel: string };

/** A person's address and number, each with Copy, over the buttons that reach them. */
export default function ContactActions({
  phone,
  mail,
  mailLabel,
}: Props): ReactElement | null {
  if (phone === null && mail.to === null) {
    return null;
  }
  return (
    <>
      {mail.to !== null && <CopyableFact label="E-mail" value={mail.to} />}
      {phone !== null && <CopyableFact label="Phone" value={phone} />}
      <Columns>
        {phone !== null && (
          <Button
            label="Call"
            look="outline"
            icon="phone-outline"
            onPress={() => callNumber(phone)}
          />
        )}
        {mail.to !== null && (
          <Button
            label={mailLabel}
            look="outline"
            icon="email-outline"
            onPress={() => composeMail(mail)}
          />
        )}
      </Columns>
    </>
  );
}
