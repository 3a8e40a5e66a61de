import type { TextStyle } from 'react-native';

import { colors } from '@/lib/presentation/colors';

export { colors, verdictColors } from '@/lib/presentation/colors';

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  counter: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 31, lineHeight: 38, letterSpacing: -0.8 },
  verdict: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

/** The system font scale enlarges text up to this size: 200% for body text, less for titles. */
export const MAX_SCALED_FONT_SIZE = 32;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { tile: 10, banner: 12, button: 14, card: 16, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 600;

/** Returns the `#RRGGBB` colour `color` with an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

export const translucentColors = {
  scrim: applyOpacity('#000000', 0.62),
  pressed: applyOpacity(colors.text, 0.07),
} as const;
