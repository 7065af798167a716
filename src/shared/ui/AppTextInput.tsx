import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame; the field around it draws the focus ring. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, typography, sizes }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
