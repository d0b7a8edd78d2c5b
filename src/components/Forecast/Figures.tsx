import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { figuresOf } from '../../rules/forecasts/wording';
import type { Calculation } from '../../types/forecasts';
import Columns from '../ui/Columns';
import Typography from '../ui/Typography';

const PAIR_STARTS = [0, 2, 4];

/** The six outputs, two to a row. */
export default function Figures({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  const figures = figuresOf(calculation, deviceMarks).map(
    ({ label, value, caption, tone }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={[`${label}:`, value, caption].join(' ').trim()}
        style={styles.figure}
      >
        <Typography variant="label">{label}</Typography>
        <Typography variant="subtitle" tone={tone}>
          {value}
        </Typography>
        {caption !== undefined && (
          <Typography variant="meta" tone={tone}>
            {caption}
          </Typography>
        )}
      </View>
    ),
  );
  return (
    <>
      {PAIR_STARTS.map(start => (
        <Columns key={start}>{figures.slice(start, start + 2)}</Columns>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ figure: { gap: 2 } });
