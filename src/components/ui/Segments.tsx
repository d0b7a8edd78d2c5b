import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import type { ChoiceProps } from './choices';
import Tappable from './Tappable';
import Typography from './Typography';

export default function Segments<Value extends string | number>({
  name,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={name} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <Typography
                variant="label"
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </Typography>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.track,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: theme.space.xs },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.segment,
  },
  selected: { backgroundColor: theme.colors.surface, boxShadow: theme.shadow },
  selectedLabel: {
    fontFamily: theme.fonts.nameStrong,
    color: theme.colors.heading,
  },
});
