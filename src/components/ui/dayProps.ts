import type { Day } from '../../types/time';
import type { LabelledProps } from './Labelled';

export type DayProps = LabelledProps & {
  /** Empty until one is picked. */
  value: Day;
  earliest: Day;
  onChange: (day: Day) => void;
};
