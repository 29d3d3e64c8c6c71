export const colors = {
  page: '#FFFFFF',
  cream: '#FFF4E8',
  deepCream: '#FFEDD5',
  paleCream: '#FFF7ED',
  peach: '#FED7AA',
  brand: '#C2410C',
  brandText: '#AC3A0B',
  brandLight: '#EF7A35',
  brandHighlight: '#FB923C',
  brandGlow: 'rgba(239, 122, 53, 0.1)',
  brandDark: '#9A3412',
  brandDarkest: '#7C2D12',
  heading: '#21130C',
  body: '#3F2A20',
  secondary: '#6B4636',
  tertiary: '#76503D',
  placeholder: '#857066',
  separator: '#EFE7DF',
  cardBorder: '#E4D8CD',
  inputBorder: '#A38C7C',
  outlineBorder: '#B96E3F',
  readOnlyFill: '#FAF7F4',
  skeleton: '#F3ECE5',
  backdrop: 'rgba(0, 0, 0, 0.3)',
  onBrand: '#FFFFFF',
  onBrandMuted: 'rgba(255, 255, 255, 0.92)',
  onBrandFill: 'rgba(255, 255, 255, 0.16)',
  onBrandBorder: 'rgba(255, 255, 255, 0.28)',
  camera: '#140C08',
  cameraOverlay: 'rgba(20, 12, 8, 0.6)',
  transparent: 'transparent',
} as const;

export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral' | 'brand';

interface ToneColors {
  /** Icons, short labels and solid fills under white text. */
  foreground: string;
  background: string;
  border: string;
  /** Sentences on `background`. */
  text: string;
}

export const tones: Record<Tone, ToneColors> = {
  success: { foreground: '#047857', background: '#ECFDF5', border: '#A7F3D0', text: '#064E3B' },
  warning: { foreground: '#B45309', background: '#FEF3C7', border: '#FDE68A', text: '#78350F' },
  error: { foreground: '#B91C1C', background: '#FEF2F2', border: '#FECACA', text: '#7F1D1D' },
  info: { foreground: '#0369A1', background: '#E0F2FE', border: '#BAE6FD', text: '#0C4A6E' },
  neutral: { foreground: '#475569', background: '#F1F5F9', border: '#E2E8F0', text: '#334155' },
  brand: { foreground: colors.brandText, background: colors.cream, border: colors.peach, text: colors.body },
};

export const avatarColors = [
  { background: colors.deepCream, foreground: colors.brandText },
  { background: '#E0F2FE', foreground: '#0369A1' },
  { background: '#ECFDF5', foreground: '#047857' },
  { background: '#EEF2FF', foreground: '#4338CA' },
  { background: '#F3F0ED', foreground: '#5B3A2B' },
] as const;

/** Accents that only illustrations use, in addition to the brand colours. */
export const illustrationColors = {
  sand: '#FDBA74',
  gold: '#FBBF24',
  skin: '#D99A6C',
  skinDark: '#B5754A',
  maroon: '#8A1538',
} as const;
