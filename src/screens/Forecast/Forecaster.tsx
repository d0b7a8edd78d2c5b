import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import CalculateButton from '../../components/Forecast/CalculateButton';
import GoalFields from '../../components/Forecast/GoalFields';
import Outlook from '../../components/Forecast/Outlook';
import ResultCard from '../../components/Forecast/ResultCard';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import FormScreen from '../../components/ui/FormScreen';
import { closeKeyboard } from '../../device/focus';
import { newId } from '../../device/ids';
import { deviceMarks } from '../../device/locale';
import { useAnnouncement } from '../../hooks/announcements';
import { useSaveForecast } from '../../hooks/forecasts';
import {
  applyChange,
  submitGoal,
  useCalculation,
  useGoalForm,
} from '../../hooks/goalForm';
import { showToast } from '../../hooks/toasts';
import { BLANK_GOAL } from '../../rules/forecasts/form';
import { summaryOf } from '../../rules/forecasts/wording';
import { theme } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export default function Forecaster({
  navigation,
}: ScreenProps<'Forecaster'>): ReactElement {
  const [id] = useState(newId);
  const form = useGoalForm(BLANK_GOAL);
  const [result, calculate] = useCalculation(form);
  const saving = useSaveForecast(id, result?.calculatedOn);
  useAnnouncement(result ? summaryOf(result, deviceMarks).text : undefined);

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const resultTop = useRef<number>(undefined);
  const isSeekingResult = useRef(false);

  /** A new result has no position until it is laid out, and an old one is not laid out again. */
  function seekResult(): void {
    isSeekingResult.current = resultTop.current === undefined;
    if (resultTop.current !== undefined) {
      scroller.current?.scrollTo({ y: resultTop.current - theme.space.lg });
    }
  }
  useEffect(() => {
    if (!result) {
      resultTop.current = undefined;
    }
  }, [result]);

  async function showResult(): Promise<void> {
    calculate();
    // A closing keyboard scrolls the form back to where it was.
    await closeKeyboard();
    requestAnimationFrame(seekResult);
  }

  const save = (): void =>
    submitGoal(form, goal =>
      saving.run(goal, () => {
        form.isSettled.current = true;
        navigation.replace('ForecastDetail', { goalId: id });
      }),
    );

  function reset(): void {
    const typed = form.getValues();
    form.reset(BLANK_GOAL);
    scroller.current?.scrollTo({ y: 0 });
    showToast({
      kind: 'info',
      title: 'Form cleared',
      actions: [
        {
          label: 'Undo',
          onPress: () => form.reset(typed, { keepDefaultValues: true }),
        },
      ],
    });
  }

  return (
    <FormScreen
      title="Forecaster"
      form={form}
      scrollRef={scroller}
      action={<Button label="Reset" look="link" onPress={reset} />}
      footer={
        <Columns minWidth={80}>
          <CalculateButton
            form={form}
            hasResult={result !== null}
            onPress={() => submitGoal(form, showResult)}
          />
          <Button
            label="Save"
            look={result ? 'primary' : 'outline'}
            isDisabled={!result}
            isBusy={saving.isBusy}
            onPress={save}
          />
        </Columns>
      }
    >
      <GoalFields form={form} />
      {result && (
        <View
          style={styles.result}
          onLayout={({ nativeEvent }) => {
            resultTop.current = nativeEvent.layout.y;
            if (isSeekingResult.current) {
              seekResult();
            }
          }}
        >
          <ResultCard calculation={result} />
          <Outlook
            calculation={result}
            onApply={change => {
              applyChange(form, result, change);
              void showResult();
            }}
          />
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ result: { gap: theme.space.xl } });
