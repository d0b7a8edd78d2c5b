import type { ReactElement } from 'react';
import { dayOf, formatDay } from '../../rules/days';
import type { InquirySummary } from '../../types/inquiries';
import Badge from '../ui/Badge';
import IconText from '../ui/IconText';
import Inline from '../ui/Inline';

type Props = { inquiry: InquirySummary };

export default function InquiryStanding({ inquiry }: Props): ReactElement {
  return (
    <Inline>
      {inquiry.isFollowedUp ? (
        <Badge label="Followed up" tone="good" />
      ) : (
        <Badge label="Waiting" tone="caution" />
      )}
      <IconText
        icon="calendar-blank-outline"
        text={formatDay(dayOf(new Date(inquiry.createdAt)))}
      />
    </Inline>
  );
}
