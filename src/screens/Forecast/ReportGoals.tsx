import { memo, useCallback, useState, type ReactElement } from 'react';
import ActionRow from '../../components/ui/ActionRow';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Footer from '../../components/ui/Footer';
import Screen from '../../components/ui/Screen';
import SearchableList from '../../components/ui/SearchableList';
import Typography from '../../components/ui/Typography';
import { deviceMarks } from '../../device/locale';
import { previewReport, useForecastsLateFirst } from '../../hooks/forecasts';
import { useToday } from '../../hooks/today';
import { needsCheckIn } from '../../rules/forecasts/checkIns';
import { listingOf } from '../../rules/forecasts/wording';
import { countOf } from '../../rules/text';
import type { Forecast } from '../../types/forecasts';

type ChoiceProps = {
  forecast: Forecast;
  isTicked: boolean;
  onToggle: (goalId: string) => void;
};

const GoalChoice = memo(({ forecast, isTicked, onToggle }: ChoiceProps) => {
  const today = useToday();
  const { badge, landing } = listingOf(forecast, today, deviceMarks);
  const age = needsCheckIn(forecast, today) ? ' · Needs a check-in' : '';
  return (
    <ActionRow
      label={forecast.title}
      hint={`${badge} · ${landing}${age}`}
      isChecked={isTicked}
      onPress={() => onToggle(forecast.goalId)}
    />
  );
});

/** Nothing is ticked to begin with, because different clients' goals share the list. */
export default function ReportGoals(): ReactElement {
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<string[]>([]);
  const list = useForecastsLateFirst(search);

  const toggle = useCallback(
    (goalId: string) =>
      setTicked(ids =>
        ids.includes(goalId)
          ? ids.filter(id => id !== goalId)
          : [...ids, goalId],
      ),
    [],
  );
  const renderItem = useCallback(
    ({ item }: { item: Forecast }) => (
      <GoalChoice
        forecast={item}
        isTicked={ticked.includes(item.goalId)}
        onToggle={toggle}
      />
    ),
    [ticked, toggle],
  );

  return (
    <Screen title="Choose goals">
      <SearchableList
        plural="goals"
        search={search}
        onSearch={setSearch}
        list={list}
        renderItem={renderItem}
        empty={<EmptyState icon="flag-checkered" title="No saved forecasts" />}
      />
      <Footer>
        <Typography variant="secondary" role="status">
          {ticked.length === 0
            ? 'Tick the goals that this sponsor should see.'
            : `${countOf(ticked.length, 'goal')} ticked`}
        </Typography>
        <Button
          label="Preview report"
          isDisabled={ticked.length === 0}
          onPress={() => previewReport(ticked)}
        />
      </Footer>
    </Screen>
  );
}
