import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import type { TintToken } from '../theme/tints';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

type BannerTone = 'info' | 'warning' | 'error';

const TONES: Record<BannerTone, { tint: TintToken; icon: IconName }> = {
  info: { tint: 'primary', icon: 'information-outline' },
  warning: { tint: 'warning', icon: 'alert-outline' },
  error: { tint: 'danger', icon: 'alert-circle-outline' },
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { tint, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: tints[tint] }]}>
      <Icon name={icon ?? toneIcon} color={tint} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20, paddingTop: 1 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
}));
