import type { ReactElement } from 'react';
import { COMPANY } from '../../constants/company';
import { canShareText } from '../../device/share';
import { copyText, shareFile, shareText } from '../../hooks/handoffs';
import { choose } from '../../hooks/openSheet';
import { contactCard, contactText } from '../../rules/handoffs/contactCards';
import Button from '../ui/Button';
import Group from '../ui/Group';
import CopyableFact from './CopyableFact';

const WAYS_TO_SHARE = [
  {
    value: 'text',
    label: 'Share as text',
    icon: 'message-text-outline',
    hint: 'For a message or a chat.',
  },
  {
    value: 'card',
    label: 'Share as vCard',
    icon: 'card-account-details-outline',
    hint: 'A card that the client adds to their contacts.',
  },
  { value: 'copy', label: 'Copy text', icon: 'content-copy' },
] as const;

async function shareDetails(): Promise<void> {
  const details = contactText(COMPANY);
  const way = await choose({
    title: 'Share contact details',
    message: details.text,
    options: WAYS_TO_SHARE.filter(
      ({ value }) => value !== 'text' || canShareText,
    ),
  });
  if (way === 'text') {
    await shareText(details);
  } else if (way === 'card') {
    await shareFile(contactCard(COMPANY), details.text);
  } else if (way === 'copy') {
    await copyText(details.text);
  }
}

export default function FirmContact(): ReactElement {
  return (
    <>
      <Group caption="Contact">
        <CopyableFact label="Phone" value={COMPANY.contact.phone} />
        <CopyableFact label="E-mail" value={COMPANY.contact.email} />
        <Button
          label="Share contact details"
          look="outline"
          icon="share-variant-outline"
          onPress={shareDetails}
        />
      </Group>
      <Group caption="Office">
        <CopyableFact label="Address" value={COMPANY.office.addressText} />
      </Group>
    </>
  );
}
