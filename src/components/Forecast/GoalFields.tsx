import { memo, type ReactElement } from 'react';
import type { GoalForm } from '../../hooks/goalForm';
import Columns from '../ui/Columns';
import Group from '../ui/Group';
import GoalField, { type GoalFieldName } from './GoalField';

type Props = {
  form: GoalForm;
  /** Fields that the screen has already shown. */
  except?: GoalFieldName[];
};

function GoalFields({ form, except }: Props): ReactElement {
  const field = (name: GoalFieldName) =>
    !except?.includes(name) && <GoalField form={form} name={name} />;
  return (
    <>
      <Group caption="Goal">
        {field('title')}
        <Columns minWidth={140}>
          {field('totalMilestones')}
          {field('completedMilestones')}
        </Columns>
        {field('remainingUnits')}
      </Group>
      <Group caption="Pace">
        {field('weeklyVelocity')}
        {field('focusHours')}
        {field('efficiencyPct')}
      </Group>
      <Group caption="Schedule">
        {field('targetDate')}
        {field('bufferDays')}
      </Group>
    </>
  );
}

export default memo(GoalFields);
