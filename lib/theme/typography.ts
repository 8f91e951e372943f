import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_VARIANTS = {
  pageTitle: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  detailTitle: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.15 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  clock: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
