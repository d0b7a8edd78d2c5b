import type { ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../constants/labels';
import type { Program } from '../../types/programs';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';

export default function ProgramBadges({
  program,
}: {
  program: Program;
}): ReactElement {
  return (
    <Inline>
      <Badge {...CATEGORY_LABELS[program.category]} />
      {program.isSample && <Badge label="Sample" tone="caution" />}
    </Inline>
  );
}
