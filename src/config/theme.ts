import type { TextStyle } from 'react-native';

export const colors = {
  background: '#131313',
  sheet: '#1A1A1A',
  surface: '#1F1F1F',
  control: '#2A2A2A',
  border: '#2E2E2E',
  inputBorder: '#424242',
  primary: '#FFFFFF',
  onPrimary: '#000000',
  pressed: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.8)',
  transparent: 'transparent',
} as const;

export const textColors = {
  primary: '#FFFFFF',
  secondary: '#B3B3B3',
  tertiary: '#949494',
  disabled: '#6B6B6B',
} as const;

export type TextTone = keyof typeof textColors;

/** Text colours on a `colors.primary` surface. */
export const inverseTextColors: Record<TextTone, string> = {
  primary: colors.onPrimary,
  secondary: '#424242',
  tertiary: '#595959',
  disabled: '#949494',
};

export const radii = { image: 12, row: 16, card: 20, sheet: 24, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const sizes = { button: 50, tabBar: 64, touchTarget: 44, avatar: 44, row: 64 } as const;

export const shadows = {
  floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
  /** Separates a white surface from white content behind it. */
  halo: `0 0 12px 8px ${colors.background}`,
} as const;

export const MOTION_DURATION_MS = 250;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** For text in a bar or an instrument that must leave the screen to the content. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.7,
  heading: 1.8,
};

/** Headings grow less than body text, as the system's own do. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE;
}
