import type { ReactElement } from 'react';
import { daysAfter } from '../../rules/days';
import { countOf } from '../../rules/text';
import type { Day } from '../../types/time';
import Chip from './Chip';
import Inline from './Inline';

type Props = {
  dayCounts: number[];
  from: Day;
  value: Day;
  onChange: (day: Day) => void;
};

export default function DayShortcuts({
  dayCounts,
  from,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Inline>
      {dayCounts.map(count => {
        const day = daysAfter(from, count);
        return (
          <Chip
            key={count}
            label={countOf(count, 'day')}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        );
      })}
    </Inline>
  );
}
