import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  ground: '#0A0A10',
  /** Dialogs, sheets and snackbars, which must hide what is under them. */
  raised: '#1B1B26',
  text: '#F5F5FA',
  muted: '#A9A9BC',
  accent: '#FFB454',
  onAccent: '#1A1206',
  good: '#4FD1A5',
  calm: '#7AA2FF',
  dusk: '#B794F6',
  danger: '#FF8F8F',
  frost: 'rgba(255,255,255,0.06)',
  frostStrong: 'rgba(255,255,255,0.16)',
  hairline: 'rgba(255,255,255,0.10)',
  scrim: 'rgba(4,4,8,0.72)',
} as const;

/** A `#RRGGBB` colour at some opacity. */
export const tint = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** The two background glows: top left, then bottom right. */
export const glows = {
  timeline: ['#3B3BA8', '#8A4516'],
  work: ['#90460B', '#6B1F66'],
  shortBreak: ['#0F6450', '#1B4C86'],
  longBreak: ['#27479E', '#55309A'],
  analytics: ['#125C8A', '#35309A'],
  insights: ['#62289A', '#0F6452'],
  plain: ['#34346E', '#3F2A5C'],
} as const;

/** The opacity at the centre of the brighter glow. Text contrast depends on it. */
export const MAX_GLOW_OPACITY = 0.46;

export type Mood = keyof typeof glows;

export const phaseColors = { work: colors.accent, shortBreak: colors.good, longBreak: colors.calm } as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const duration = { quick: 150, normal: 200, slow: 400 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 600;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textRoles = StyleSheet.create({
  display: { fontFamily: fonts.medium, fontSize: 64, letterSpacing: -2 },
  title: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.7 },
  figure: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  eyebrow: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>);

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  centre: { alignItems: 'center', justifyContent: 'center' },
  /** Covers its parent, and lets touches through. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.xl },
  frosted: {
    backgroundColor: colors.frost,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  field: {
    minHeight: 48,
    paddingHorizontal: space.md,
    backgroundColor: colors.frost,
    borderColor: colors.frostStrong,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  invalid: { borderColor: colors.danger },
});
