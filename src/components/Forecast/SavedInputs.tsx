import type { ReactElement } from 'react';
import { View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { inputFactsOf } from '../../rules/forecasts/wording';
import type { Calculation } from '../../types/forecasts';
import Card from '../ui/Card';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';

/** Long labels and short figures, so each takes one end of its row. */
export default function SavedInputs({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  return (
    <Card title="Inputs">
      {inputFactsOf(calculation, deviceMarks).map(({ label, value }) => (
        <View key={label} accessible>
          <Inline spread>
            <Typography variant="label">{label}</Typography>
            <Typography>{value}</Typography>
          </Inline>
        </View>
      ))}
    </Card>
  );
}
