import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { TintToken } from '../theme/tints';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tint?: TintToken;
  size?: number;
}

export function IconBadge({ icon, tint = 'accent', size = 44 }: IconBadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <View style={[styles.fill, { backgroundColor: colors[tint] }]} />
      <Icon name={icon} color={tint} size={Math.round(size / 2)} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: { alignItems: 'center', justifyContent: 'center' },
  // Translucent, so that the circle also shows on a surface of the same tint.
  fill: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.15 },
}));
