import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { type ColorName, TEXT_VARIANTS, type TextVariant } from '@/lib/theme';

/** Titles are already large, so they grow less with the system text size. */
const MAX_SCALED_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
