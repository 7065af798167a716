import { createStyles } from '../theme/createStyles';
import type { ColorToken } from '../theme/palettes';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

type IconButtonVariant = 'neutral' | 'primary' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  neutral: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
};

interface IconButtonProps extends Omit<AppPressableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  isDisabled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  neutral: { backgroundColor: colors.control },
  primary: { backgroundColor: colors.primary },
  plain: {},
}));
