import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not pick a font file by weight. */
export const fonts = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

const CAPITALS = {
  fontFamily: fonts.heavy,
  letterSpacing: 0.7,
  textTransform: 'uppercase',
} as const;

export const typography = {
  score: { fontFamily: fonts.heavy, fontSize: 48, lineHeight: 58 },
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
  stem: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: { ...CAPITALS, fontSize: 12, lineHeight: 16 },
  button: { ...CAPITALS, fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
