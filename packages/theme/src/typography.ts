/** PostScript names, which is how iOS finds a bundled font. Each weight is a file of its own. */
export const fonts = {
  heading: 'Outfit-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  strong: 'Inter-SemiBold',
} as const;

/** Text follows Dynamic Type up to this many times its size. */
export const LARGEST_TEXT_SCALE = 1.5;

export const textStyles = {
  figure: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 48 },
  screenTitle: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  title: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 27 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof textStyles;
