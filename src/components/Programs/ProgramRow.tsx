import { memo, type ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { formatPriceRange } from '../../rules/money';
import { countOf } from '../../rules/text';
import type { Program } from '../../types/programs';
import IconText from '../ui/IconText';
import Inline from '../ui/Inline';
import RecordRow from '../ui/RecordRow';
import Typography from '../ui/Typography';
import ProgramBadges from './ProgramBadges';

type Props = { program: Program; onOpen: (programId: string) => void };

function ProgramRow({ program, onOpen }: Props): ReactElement {
  return (
    <RecordRow onPress={() => onOpen(program.id)}>
      <Typography variant="rowTitle" numberOfLines={2}>
        {program.title}
      </Typography>
      <Inline spread>
        <Typography>{formatPriceRange(program, deviceMarks)}</Typography>
        <IconText
          icon="calendar-blank-outline"
          text={countOf(program.durationWeeks, 'week')}
        />
      </Inline>
      <ProgramBadges program={program} />
    </RecordRow>
  );
}

export default memo(ProgramRow);
