import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

interface NumberStepperProps {
  label: string;
  /** NaN while the input is empty. A typed value is not clamped, so validate it. */
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  error?: string;
}

/** A row for a non-negative integer, with the padding of a `ListRow`. */
export function NumberStepper({ label, value, onChange, min, max, error }: NumberStepperProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const isEmpty = Number.isNaN(value);
  const stepBy = (step: number) =>
    onChange(isEmpty ? min : Math.min(Math.max(value + step, min), max));
  const handleChangeText = (text: string) => {
    if (/^\d*$/.test(text)) {
      onChange(parseInt(text, 10));
    }
  };

  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="minus"
            label={t('decrease', { label })}
            isDisabled={value <= min}
            onPress={() => stepBy(-1)}
          />
          <AppTextInput
            aria-label={label}
            accessibilityHint={error}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.5}
            maxLength={String(max).length + 1}
            value={isEmpty ? '' : String(value)}
            onChangeText={handleChangeText}
            style={[styles.input, error !== undefined && styles.invalidInput]}
          />
          <IconButton
            icon="plus"
            label={t('increase', { label })}
            isDisabled={value >= max}
            onPress={() => stepBy(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    width: 56,
    textAlign: 'center',
    fontWeight: '600',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalidInput: { borderWidth: 2, borderColor: colors.danger },
}));
