import { memo, type ReactElement } from 'react';
import { NOT_SENT } from '../../constants/labels';
import type { InquirySummary } from '../../types/inquiries';
import IconButton from '../ui/IconButton';
import IconText from '../ui/IconText';
import RecordRow from '../ui/RecordRow';
import Typography from '../ui/Typography';
import InquiryStanding from './InquiryStanding';

type Props = {
  inquiry: InquirySummary;
  onOpen: (inquiryId: string) => void;
  onDelete: (inquiry: InquirySummary) => void;
};

function InquiryRow({ inquiry, onOpen, onDelete }: Props): ReactElement {
  return (
    <RecordRow
      onPress={() => onOpen(inquiry.id)}
      action={
        <IconButton
          icon="trash-can-outline"
          name={`Delete the inquiry from ${inquiry.name}`}
          onPress={() => onDelete(inquiry)}
        />
      }
    >
      <Typography variant="rowTitle" numberOfLines={2}>
        {inquiry.topic}
      </Typography>
      <Typography
        numberOfLines={2}
      >{`${inquiry.name} · ${inquiry.company}`}</Typography>
      <InquiryStanding inquiry={inquiry} />
      <IconText icon="cellphone" text={NOT_SENT} />
    </RecordRow>
  );
}

export default memo(InquiryRow);
