import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names that Android resolves. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
) {
  return {
    fontFamily: fonts[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  figure: createTextStyle(40, 48, 'bold', -1),
  pageTitle: createTextStyle(28, 34, 'bold', -0.6),
  title: createTextStyle(20, 26, 'bold', -0.3),
  section: createTextStyle(18, 24, 'semiBold', -0.2),
  row: createTextStyle(16, 21, 'semiBold', -0.1),
  input: createTextStyle(16, 22, 'regular'),
  body: createTextStyle(15, 21, 'regular'),
  small: createTextStyle(14, 19, 'regular'),
  label: createTextStyle(13, 18, 'semiBold'),
  metadata: createTextStyle(13, 18, 'regular'),
  caption: createTextStyle(12, 16, 'regular'),
};

export type TextVariant = keyof typeof typography;

/** Limits on the system text size: `compact` is for text in a fixed-size container. */
export const maxFontScale = { default: 2, compact: 1.3 } as const;
