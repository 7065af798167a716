import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'primary',
  danger: 'onDanger',
};

/** A labelled action, as taken by `Banner`, `EmptyState`, `SectionHeader` and `Snackbar`. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} size={isCompact ? 18 : 22} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, isDark }) => ({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: isDark ? colors.surfaceRaised : colors.divider,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
}));
