import type { ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { formatDay } from '../../rules/days';
import { describeChange } from '../../rules/quotes/changes';
import type { QuoteEvent } from '../../types/quotes';
import Fact from '../ui/Fact';
import Group from '../ui/Group';

export default function QuoteLog({ log }: { log: QuoteEvent[] }): ReactElement {
  return (
    <Group caption="Log">
      {log
        .map((event, position) => (
          <Fact
            key={position}
            label={formatDay(event.day)}
            value={describeChange(event, deviceMarks)}
          />
        ))
        .reverse()}
    </Group>
  );
}
