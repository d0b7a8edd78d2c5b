import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { theme, type Tone, type TypeRole } from '../../theme';

type Props = TextProps & {
  variant?: TypeRole;
  tone?: Tone;
  /** Makes it a heading: 1 for the screen's title, 2 for a section's. */
  level?: 1 | 2 | 3;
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

const roles = StyleSheet.create(theme.type);
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
