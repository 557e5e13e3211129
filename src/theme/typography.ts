import type {TextStyle} from 'react-native';

/** Each weight is a family of its own: with `fontWeight`, Android falls back to Roboto. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 32, lineHeight: 42},
  headline: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 32},
  header: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28},
  title: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24},
  button: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
