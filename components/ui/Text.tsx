import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_SCALED_FONT_SIZE, typography } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / font.fontSize)}
      style={[font, { color, flexShrink: 1 }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
