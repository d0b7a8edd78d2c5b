import type { ReactElement } from 'react';
import { callNumber, composeMail } from '../../hooks/handoffs';
import { initialsOf } from '../../rules/text';
import type { Mail } from '../../types/handoffs';
import Button from '../ui/Button';
import Columns from '../ui/Columns';
import Divider from '../ui/Divider';
import CopyableFact from './CopyableFact';
import MarkedRow from './MarkedRow';

type Props = {
  /** May be empty. */
  name: string;
  company: string;
  phone: string | null;
  mail: Mail;
  mailLabel: string;
};

/** A person, their address and number with Copy, and the buttons that reach them. */
export default function PersonContact({
  name,
  company,
  phone,
  mail,
  mailLabel,
}: Props): ReactElement {
  return (
    <>
      <MarkedRow
        mark={initialsOf(name || company)}
        title={name || company}
        subtitle={name ? company : undefined}
      />
      {(phone !== null || mail.to !== null) && (
        <>
          <Divider />
          {phone !== null && <CopyableFact label="Phone" value={phone} />}
          {mail.to !== null && <CopyableFact label="E-mail" value={mail.to} />}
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
      )}
    </>
  );
}
