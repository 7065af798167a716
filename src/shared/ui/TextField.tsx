import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

const COUNTER_THRESHOLD = 0.8;
const MULTILINE_MIN_HEIGHT = 68;

export interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  error?: string;
  /** Shows a counter near this length. Longer input is kept, for validation to refuse. */
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  characterLimit = Infinity,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, spacing, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(typography.caption.lineHeight * fontScale);
  const characterCount = inputProps.value.length;
  const highlightColor = error ? 'danger' : isFocused ? 'primary' : null;

  return (
    <View>
      <View style={styles.frame}>
        <View
          style={[
            styles.border,
            highlightColor && { borderWidth: 2, borderColor: colors[highlightColor] },
          ]}
        />
        {/* The label lies over the input's top padding, so a tap anywhere focuses the input. */}
        <View
          aria-hidden
          onLayout={event => setLabelHeight(event.nativeEvent.layout.height)}
          style={styles.labelRow}
        >
          <AppText variant="caption" color={highlightColor ?? 'textSecondary'} style={styles.label}>
            {label}
          </AppText>
          {characterCount >= characterLimit * COUNTER_THRESHOLD && (
            <AppText
              variant="caption"
              color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            >
              {`${characterCount}/${characterLimit}`}
            </AppText>
          )}
        </View>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            // A multiline input scrolls through its padding, so margins keep it clear of the frame.
            inputProps.multiline
              ? [
                  styles.multilineInput,
                  {
                    marginTop: labelHeight + spacing.md,
                    minHeight: MULTILINE_MIN_HEIGHT * Math.min(fontScale, 2),
                  },
                ]
              : { paddingTop: labelHeight + spacing.md },
          ]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: { borderRadius: radii.control, backgroundColor: colors.surface },
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  labelRow: {
    position: 'absolute',
    top: spacing.sm + 2,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
  input: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  multilineInput: {
    maxHeight: 160,
    marginBottom: spacing.sm,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
}));
