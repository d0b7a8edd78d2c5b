import { theme, type Tone } from '../../../theme';
import type { TextStyle } from './typesetter';

const { colors } = theme;

export const STYLES = {
  firm: { face: 'nameStrong', size: 14, color: colors.accent },
  title: { face: 'nameStrong', size: 24, color: colors.accent },
  heading: { face: 'nameStrong', size: 14, color: colors.accent },
  caption: { face: 'nameStrong', size: 8.5, color: colors.muted },
  tableHead: { face: 'nameStrong', size: 9, color: colors.onAccent },
  name: { face: 'nameStrong', size: 11, color: colors.heading },
  total: { face: 'nameStrong', size: 13, color: colors.accent },
  strong: { face: 'nameStrong', size: 10, color: colors.body },
  body: { face: 'content', size: 10, color: colors.body },
  secondary: { face: 'content', size: 9, color: colors.label },
  footer: { face: 'content', size: 8, color: colors.muted },
} satisfies Record<string, TextStyle>;

export function toned(style: TextStyle, tone: Tone | undefined): TextStyle {
  return tone ? { ...style, color: theme.tones[tone].text } : style;
}
