const TINT_ALPHA_HEX = '1F';

/** Returns `color` at 12% opacity. */
const createTint = (color: string) => `${color}${TINT_ALPHA_HEX}`;

const sharedColors = {
  transparent: '#00000000',
  onPrimary: '#FFFFFF',
  onResult: '#FFFFFF',
  onResultMuted: '#B5DAD5',
  onResultAccent: '#6FE0D2',
  onToastDanger: '#F98585',
  resultTrack: '#FFFFFF29',
  resultButtonText: '#0B5F58',
  cash: '#8A9997',
  avatarTeal: '#0F6E66',
  avatarViolet: '#6D43C0',
  avatarAmber: '#A3510A',
  avatarBlue: '#1D5FB8',
  avatarRose: '#B0305C',
  scrim: '#04100E99',
  shadow: '#04100E2E',
  photoBackdrop: '#111514',
};

const lightPalette = {
  background: '#F1F6F5',
  surface: '#FFFFFF',
  surfaceMuted: '#E3EDEB',
  text: '#12211F',
  textMuted: '#536562',
  border: '#DCE6E4',
  inputBorder: '#7A8C89',
  primary: '#0F6E66',
  accent: '#0B5F58',
  result: '#0B3F3B',
  toast: '#12211F',
  success: '#12692F',
  warning: '#8F4504',
  danger: '#B92222',
  onDanger: '#FFFFFF',
  info: '#1D4ED8',
  eftpos: '#14958A',
  debit: '#3B82F6',
  credit: '#8B5CF6',
  amex: '#D9820B',
  other: '#E0567A',
};

const darkPalette: typeof lightPalette = {
  background: '#0E1716',
  surface: '#172221',
  surfaceMuted: '#233230',
  text: '#EEF5F4',
  textMuted: '#A7B9B6',
  border: '#283635',
  inputBorder: '#6F827F',
  primary: '#1B7F75',
  accent: '#6FE0D2',
  result: '#11403C',
  toast: '#30423F',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F98585',
  onDanger: '#0E1716',
  info: '#7DB4FB',
  eftpos: '#2DD4BF',
  debit: '#60A5FA',
  credit: '#A78BFA',
  amex: '#FBBF24',
  other: '#F58BA6',
};

function createColors(palette: typeof lightPalette) {
  return {
    ...sharedColors,
    ...palette,
    accentTint: createTint(palette.accent),
    successTint: createTint(palette.success),
    warningTint: createTint(palette.warning),
    dangerTint: createTint(palette.danger),
    infoTint: createTint(palette.info),
    textMutedTint: createTint(palette.textMuted),
  };
}

export const themeColors = { light: createColors(lightPalette), dark: createColors(darkPalette) };

export type ColorName = keyof typeof themeColors.light;
export type ColorToken = `$${ColorName}`;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

/** `maxScale` bounds the system text size for styles that are already large. */
export const typeScale = {
  result: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 30, lineHeight: 38, weight: 'bold', maxScale: 1.4 },
  statistic: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  section: { fontSize: 19, lineHeight: 25, weight: 'bold', maxScale: 1.8 },
  header: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  hint: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  tag: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 2 },
} as const;

/** Bounds the system text size in bars and buttons, which do not scroll and cannot grow much. */
export const maxTextScale = { bar: 1.3, button: 1.5 };

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, inset: 20, xl: 24, xxl: 32 };

export const radius = { none: 0, mark: 4, field: 12, block: 16, card: 24, pill: 999 };

export const size = {
  hairline: 1,
  outline: 2,
  dot: 10,
  bar: 8,
  iconSmall: 16,
  icon: 22,
  iconLarge: 36,
  switchThumb: 24,
  switchTrack: 50,
  buttonSmall: 36,
  disc: 40,
  touch: 44,
  field: 48,
  buttonLarge: 52,
  row: 56,
  thumbnail: 64,
  tabBar: 64,
  column: 64,
  discLarge: 88,
  columnDense: 88,
  columnWide: 96,
  skeletonCard: 144,
  chart: 144,

  chipMax: 260,
  dialog: 400,
};

export const motion = {
  pressScale: 0.97,
  pressedOpacity: 0.85,
  pressMs: 120,
  transitionMs: 240,
  skeletonDelayMs: 200,
  toastMs: 5000,
};
