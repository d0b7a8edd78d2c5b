const colors = {
  accent: '#0E1734',
  onAccent: '#FFFFFF',
  surface: '#FFFFFF',
  page: '#F9FAFB',
  tint: '#F9F9F9',
  field: '#F7F8FA',
  fieldEdge: '#8A919E',
  border: '#ECECED',
  track: '#F3F4F6',
  divider: '#E5E7EB',
  handle: '#D1D5DB',
  heading: '#030712',
  body: '#111827',
  label: '#4B5563',
  muted: '#6B7280',
  destructive: '#DC2626',
} as const;

/** Status colours. Each text colour has at least 4.5:1 on its fill and on white. */
const tones = {
  neutral: { fill: '#F3F4F6', text: '#4B5563' },
  info: { fill: '#DBEAFE', text: '#1E3A8A' },
  good: { fill: '#DCFCE7', text: '#166534' },
  bad: { fill: '#FEE2E2', text: '#B91C1C' },
  caution: { fill: '#FEF3C7', text: '#92400E' },
  indigo: { fill: '#E0E7FF', text: '#3730A3' },
  sky: { fill: '#E0F2FE', text: '#075985' },
} as const;

const fonts = {
  name: 'Archivo-Medium',
  nameStrong: 'Archivo-SemiBold',
  content: 'Lato-Regular',
  contentStrong: 'Lato-Bold',
} as const;

type TypeStyle = {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: string;
};

function face(fontFamily: string, fontSize: number, color: string): TypeStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * 1.4),
    color,
  };
}

/** Archivo names things; Lato carries content. */
const type = {
  display: face(fonts.nameStrong, 22, colors.heading),
  tabTitle: face(fonts.name, 18, colors.heading),
  title: face(fonts.nameStrong, 18, colors.heading),
  subtitle: face(fonts.nameStrong, 16, colors.heading),
  rowTitle: face(fonts.name, 14, colors.heading),
  label: face(fonts.name, 13, colors.label),
  badge: face(fonts.name, 12, colors.label),
  caption: {
    ...face(fonts.nameStrong, 12, colors.muted),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: face(fonts.content, 14, colors.body),
  strong: face(fonts.contentStrong, 14, colors.body),
  secondary: face(fonts.content, 13, colors.label),
  meta: face(fonts.content, 12, colors.label),
  tabLabel: face(fonts.content, 11, colors.muted),
} as const;

export const theme = {
  colors,
  tones,
  fonts,
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 },
  radius: {
    segment: 8,
    control: 10,
    row: 12,
    group: 14,
    card: 16,
    sheet: 30,
    pill: 999,
  },
  shadow: '0 2px 8px rgba(3, 7, 18, 0.07)',
  /** The smallest side of anything tappable: Android's 48 also meets iOS's 44. */
  target: 48,
  /** Tablets and landscape centre a column of this width. */
  columnWidth: 640,
} as const;

export type Tone = keyof typeof tones;
export type TypeRole = keyof typeof type;
