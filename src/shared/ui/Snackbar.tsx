import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';

interface SnackbarProps {
  message: string;
  action?: ButtonAction;
  tone?: 'neutral' | 'error';
}

/** The parent positions, announces and dismisses it. */
export function Snackbar({ message, action, tone = 'neutral' }: SnackbarProps) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const isError = tone === 'error';
  const hasIcon = isError && !isLargeText && !isNarrow;
  const color = isError ? 'onDanger' : 'onInverseSurface';

  return (
    <View style={[styles.snackbar, isError && styles.error]}>
      {hasIcon && <Icon name="alert-circle-outline" color={color} />}
      <AppText role={isError ? 'alert' : 'status'} color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color={color} align="center">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  snackbar: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    minHeight: sizes.button,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 15, lineHeight: 20 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
