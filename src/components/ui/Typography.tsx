import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { atUserSize } from '../../device/textSize';
import { theme, type Tone, type TypeRole } from '../../theme';

type Props = TextProps & {
  variant?: TypeRole;
  tone?: Tone;
  /** Makes it a heading: 1 for the screen's title, 2 for a section's. */
  level?: 1 | 2 | 3;
};

/** As in the systems' own apps, large text grows less, and five tab labels share a fixed width. */
const LARGEST_SCALES: Partial<Record<TypeRole, number>> = {
  display: 1.3,
  title: 1.5,
  tabTitle: 1.5,
  subtitle: 1.75,
  tabLabel: 1,
};

export default function Typography({
  variant = 'body',
  tone,
  level,
  style,
  ...text
}: Props): ReactElement {
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <Text
      {...heading}
      maxFontSizeMultiplier={LARGEST_SCALES[variant]}
      {...text}
      style={[
        styles.text,
        roles[variant],
        tone && { color: theme.tones[tone].text },
        style,
      ]}
    />
  );
}

const roles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(theme.type).map(([role, style]) => {
      const sized = (points: number): number =>
        atUserSize(points, LARGEST_SCALES[role as TypeRole]);
      return [
        role,
        {
          ...style,
          fontSize: sized(style.fontSize),
          lineHeight: sized(style.lineHeight),
        },
      ];
    }),
  ),
);
const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
