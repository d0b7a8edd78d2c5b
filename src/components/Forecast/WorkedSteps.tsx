import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { stepsOf } from '../../rules/forecasts/steps';
import { theme } from '../../theme';
import type { Calculation } from '../../types/forecasts';
import Icon from '../ui/Icon';
import Tappable from '../ui/Tappable';
import Typography from '../ui/Typography';

export default function WorkedSteps({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Typography variant="rowTitle">How this was worked out</Typography>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen &&
        stepsOf(calculation, deviceMarks).map(({ label, value }) => (
          <View key={label} accessible>
            <Typography variant="label">{label}</Typography>
            <Typography>{value}</Typography>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -theme.space.md,
  },
});
