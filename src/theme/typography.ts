import { colors, tones } from './colors';

export type Script = 'latin' | 'arabic';
export type FontWeight = 400 | 500 | 600 | 700;

/** Kanit has no Arabic glyphs. Readex Pro covers both scripts, so it also sets mixed text. */
export const fontFamilies = {
  latin: { 400: 'Kanit_400Regular', 500: 'Kanit_500Medium', 600: 'Kanit_600SemiBold', 700: 'Kanit_700Bold' },
  arabic: {
    400: 'ReadexPro_400Regular',
    500: 'ReadexPro_500Medium',
    600: 'ReadexPro_600SemiBold',
    700: 'ReadexPro_700Bold',
  },
} as const satisfies Record<Script, Record<FontWeight, string>>;

interface VariantDefinition {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
  letterSpacing?: number;
}

export const typography = {
  screenTitle: { fontSize: 22, lineHeight: 30, weight: 600, color: colors.heading, letterSpacing: -0.3 },
  sectionTitle: { fontSize: 19, lineHeight: 30, weight: 700, color: colors.heading },
  figure: { fontSize: 19, lineHeight: 26, weight: 700, color: colors.heading },
  itemTitle: { fontSize: 17, lineHeight: 24, weight: 600, color: colors.heading },
  cardTitle: { fontSize: 16, lineHeight: 25, weight: 700, color: colors.heading },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 500, color: colors.heading },
  input: { fontSize: 16, lineHeight: 24, weight: 400, color: colors.heading },
  body: { fontSize: 15, lineHeight: 24, weight: 400, color: colors.body },
  button: { fontSize: 15, lineHeight: 22, weight: 700, color: colors.heading },
  link: { fontSize: 15, lineHeight: 22, weight: 600, color: colors.brandText },
  caption: { fontSize: 14, lineHeight: 22, weight: 400, color: colors.secondary },
  label: { fontSize: 14, lineHeight: 21, weight: 600, color: colors.secondary },
  detail: { fontSize: 13, lineHeight: 18, weight: 400, color: colors.tertiary },
  error: { fontSize: 13, lineHeight: 18, weight: 600, color: tones.error.foreground },
  pill: { fontSize: 12, lineHeight: 18, weight: 600, color: colors.secondary },
} as const satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof typography;

/** WCAG 1.4.4 requires 200%; larger system settings are capped there. */
export const MAX_FONT_SCALE = 2;
/** For labels in navigation controls, which share one row at any font size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const MIN_ARABIC_LINE_HEIGHT_RATIO = 1.55;

/** The dots of a final ي end 0.49 em below the baseline, and Readex Pro declares a descent of 0.25 em. */
const UNCLIPPED_ARABIC_LINE_HEIGHT_RATIO = 1.75;

/** The lowest line height whose box contains every Arabic letter. */
export function getUnclippedLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * UNCLIPPED_ARABIC_LINE_HEIGHT_RATIO);
}

export function getFontStyle(variant: TextVariant, script: Script) {
  const { fontSize, lineHeight, weight, color, letterSpacing }: VariantDefinition = typography[variant];
  const fontStyle = { fontSize, color, fontFamily: fontFamilies[script][weight], includeFontPadding: false };
  if (script === 'latin') return { ...fontStyle, lineHeight, letterSpacing };
  // Letter spacing would break the joins between Arabic letters.
  return { ...fontStyle, lineHeight: Math.max(lineHeight, Math.round(fontSize * MIN_ARABIC_LINE_HEIGHT_RATIO)) };
}
