import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import type { JobProgress } from '../hooks/useJob';

export function JobProgressView({ progress }: { progress: JobProgress | null }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const label = t(`phase.${progress?.phase ?? 'starting'}`);
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar label={label} progress={(progress?.percent ?? 0) / 100} />
      <AppText variant="secondary" color="textSecondary">
        {t('keepOpen')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.md } }));
