import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { TintToken } from '../theme/tints';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tint?: TintToken;
  icon?: IconName;
  size?: 'small' | 'medium';
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A static tinted label. In a column, pass `alignSelf` so that it does not stretch. */
export function Chip({
  label,
  tint = 'accent',
  icon,
  size = 'small',
  style,
  ...textProps
}: ChipProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View style={[styles.chip, styles[size], { backgroundColor: tints[tint] }, style]}>
      {icon && <Icon name={icon} color={tint} size={14} />}
      <AppText
        variant={size === 'small' ? 'captionStrong' : 'secondaryStrong'}
        color={tint}
        style={styles.label}
        {...textProps}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  medium: { paddingHorizontal: spacing.md, paddingVertical: 5 },
  label: { flexShrink: 1 },
}));
