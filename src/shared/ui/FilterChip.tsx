import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Use 'radio' for one choice of several, and 'button' for a suggestion or a menu. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
