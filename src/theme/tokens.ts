import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  banner: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

/** Minimum width and height of a touch target, in dp. */
export const TOUCH_TARGET = 48;

/** One family name per weight: Android cannot select a bundled font's weight with `fontWeight`. */
export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1,
  },
  largeTitle: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Colours drawn on the map. The tiles are light in both schemes, so these do not change. */
export const mapColors = {
  land: '#F5F3EE',
  park: '#D9EDCB',
  water: '#B5DCF2',
  building: '#EBE8E2',
  shaded: '#2148E8',
  partial: '#5FB8F0',
  exposed: '#F59E0B',
  casing: '#FFFFFF',
  alternative: '#9AA3B2',
  flagged: '#DC2626',
  restStop: '#0B7350',
  ink: '#151A23',
  creditText: '#434B57',
  creditBackground: 'rgba(255, 255, 255, 0.8)',
} as const;

/** The best-hour card, which is the same in both schemes. White text has 4.5:1 on each gradient stop. */
export const heroColors = {
  summer: ['#2B52F0', '#14278F'],
  winter: ['#C2500C', '#8A2A0E'],
  sun: '#FFC44D',
  glow: 'rgba(255, 255, 255, 0.1)',
  bars: {
    best: '#FFFFFF',
    daylight: 'rgba(255, 255, 255, 0.42)',
    dark: 'rgba(255, 255, 255, 0.2)',
  },
} as const;

/** Daylight scenes, which are the same in both schemes. */
export const illustrationColors = {
  sky: '#DDEBFF',
  skyline: '#BFD0F7',
  sun: '#FFC44D',
  hill: '#BFE0B0',
  leaf: '#3FAE7A',
  leafDark: '#278F63',
  leafLight: '#7BCF9F',
  trunk: '#8A5A3B',
  ink: '#2C3446',
} as const;

const lightColors = {
  background: '#F1F3F6',
  card: '#FFFFFF',
  /** Fill of a control or an icon disc on a card. */
  fill: '#F1F3F6',
  /** Track of a bar, ring or segmented control; visible on both `card` and `background`. */
  track: '#E7EAEF',
  /** The selected segment on a `track`. */
  thumb: '#FFFFFF',
  border: '#E4E7EC',
  borderStrong: '#CDD2DB',
  scrim: 'rgba(12, 16, 24, 0.5)',

  text: '#151A23',
  textSecondary: '#5F6876',
  /** Text on `primaryFill`, `primaryDark`, `dangerFill` and `toast`. */
  onFill: '#FFFFFF',

  /** Blue for text and icons. A filled surface uses `primaryFill`. */
  primary: '#2148E8',
  primaryFill: '#2148E8',
  primaryTint: '#E0E7FF',
  primarySoft: '#A9B8F6',
  primaryDark: '#14278F',

  success: '#0B7350',
  successTint: '#E6F6EE',
  warning: '#8A4B00',
  warningTint: '#FFF5E0',
  danger: '#B91C1C',
  dangerTint: '#FDECEC',
  dangerFill: '#B91C1C',

  shaded: '#2148E8',
  partial: '#5FB8F0',
  exposed: '#F59E0B',

  /** Accents for icons, rings and charts. Their contrast is too low for text. */
  sun: '#D97706',
  heat: '#EA580C',
  cold: '#0E8FD0',
  heart: '#E11D48',
  distance: '#10A371',

  toast: '#151A23',
  toastAction: '#A9B8F6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0D1118',
  card: '#171C26',
  fill: '#242B38',
  track: '#272E3C',
  thumb: '#414B5E',
  border: '#2A3140',
  borderStrong: '#465062',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#F1F3F6',
  textSecondary: '#A3ACBA',
  onFill: '#FFFFFF',

  primary: '#8FA6FF',
  primaryFill: '#3A5EF5',
  primaryTint: '#1D2750',
  primarySoft: '#3A4A94',
  primaryDark: '#14278F',

  success: '#5FD6A4',
  successTint: '#12302A',
  warning: '#FBC56B',
  warningTint: '#352812',
  danger: '#FF9B9B',
  dangerTint: '#3B1C20',
  dangerFill: '#C62828',

  shaded: '#4D6FFF',
  partial: '#7CC7F5',
  exposed: '#F59E0B',

  sun: '#FBB040',
  heat: '#FB7A35',
  cold: '#5FB8F0',
  heart: '#FB5C7E',
  distance: '#2FC48D',

  toast: '#323B4C',
  toastAction: '#B7C5FF',
};

/** A tinted background with a foreground of at least 4.5:1 contrast on it. */
export const tones = {
  neutral: { background: 'fill', foreground: 'text' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<
  string,
  { background: ColorName; foreground: ColorName }
>;

export type Tone = keyof typeof tones;

/** `boxShadow` values. Only surfaces that float have a shadow; cards have a border. */
export const shadows = {
  thumb: '0 1px 3px rgba(21, 26, 35, 0.14)',
  floating: '0 2px 10px rgba(21, 26, 35, 0.16)',
  sheet: '0 -4px 20px rgba(21, 26, 35, 0.12)',
} as const;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };
