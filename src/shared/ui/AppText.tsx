import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../theme/palettes';
import type { TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
