import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../theme/palettes';
import type { TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MAX_FONT_SCALE = 2;
// Titles stop growing just above the largest body text, so that they leave room for it.
const TITLE_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, titleSmall: 1.7 };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
