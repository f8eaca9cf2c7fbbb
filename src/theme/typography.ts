import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  figure: {
    fontFamily: extraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  amount: {
    fontFamily: semiBold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.2,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  fine: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
