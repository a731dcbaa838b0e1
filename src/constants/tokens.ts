/** The header block is the same in both colour schemes. */
const headerPalette = {
  header: '#18382C',
  headerText: '#FFFFFF',
  headerSecondaryText: '#B5C9BF',
  headerAction: '#A8DDC8',
  headerCaution: '#F2C166',
  headerLoss: '#FFB3B3',
  headerControl: '#2F4C41',
  logoDoor: '#12A56A',
};

export const lightPalette = {
  ...headerPalette,
  page: '#F4F7F5',
  card: '#FFFFFF',
  text: '#18382C',
  secondaryText: '#52675E',
  divider: '#DCE7E0',
  fieldBorder: '#7F968A',
  accent: '#087A4E',
  onAccent: '#FFFFFF',
  accentTint: '#DFF1E7',
  accentMuted: '#9CCAB8',
  loss: '#B00020',
  lossTint: '#FDECEC',
  lossMuted: '#E3A3AE',
  caution: '#8A5A00',
  cautionTint: '#FFF4D6',
  seniorDebt: '#305F9F',
  scrim: '#00000066',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  ...headerPalette,
  page: '#0C1713',
  card: '#15241E',
  text: '#EAF3EE',
  secondaryText: '#9DB3A8',
  divider: '#263A31',
  fieldBorder: '#5F7D6E',
  accent: '#4CC38A',
  onAccent: '#06140E',
  accentTint: '#173A2A',
  accentMuted: '#2B6449',
  loss: '#FF8A8A',
  lossTint: '#3A1B1E',
  lossMuted: '#7A4445',
  caution: '#F2C166',
  cautionTint: '#3A2E12',
  seniorDebt: '#7FA9E3',
  scrim: '#00000099',
};

export type Tone = 'accent' | 'caution' | 'loss' | 'neutral';

/** The text and background colours of each status. */
export const toneColors: Record<Tone, {text: ColorRole; tint: ColorRole}> = {
  accent: {text: 'accent', tint: 'accentTint'},
  caution: {text: 'caution', tint: 'cautionTint'},
  loss: {text: 'loss', tint: 'lossTint'},
  neutral: {text: 'secondaryText', tint: 'page'},
};

export const spacingScale = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const cornerRadius = {
  field: 10,
  button: 12,
  card: 18,
  sheet: 20,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

/** The text scale limit in bars, which must leave room for the content. */
export const COMPACT_TEXT_MAX_SCALE = 1.3;

/** Each name is both the font's file name and its PostScript name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export type FontWeightName = keyof typeof fontFamilies;

type TextStyleToken = {
  fontSize: number;
  lineHeight: number;
  weight: FontWeightName;
  /** The largest system text size that applies, as a multiple of `fontSize`. */
  maxScale: number;
};

export const textStyles = {
  display: {fontSize: 48, lineHeight: 56, weight: 'extraBold', maxScale: 1.2},
  title: {fontSize: 28, lineHeight: 34, weight: 'extraBold', maxScale: 1.4},
  figure: {fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5},
  heading: {fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 2},
  body: {fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2},
  label: {fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2},
  /** A table's label column stays fixed, so its text scales less. */
  table: {fontSize: 13, lineHeight: 16, weight: 'regular', maxScale: 1.4},
  tableCaption: {
    fontSize: 12,
    lineHeight: 16,
    weight: 'regular',
    maxScale: 1.4,
  },
  caption: {fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2},
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof textStyles;
