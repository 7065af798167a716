import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { ImportLayout } from './ImportLayout';

export function ImportProgress({ percent }: { percent: number }) {
  const { t } = useTranslation('csv');
  const styles = useStyles();
  useAnnouncement(t('import.running'));
  return (
    <ImportLayout>
      <ScreenScrollView>
        <Card style={styles.card}>
          <AppText variant="bodyStrong">{t('import.running')}</AppText>
          <ProgressBar label={t('import.running')} progress={percent / 100} />
          <AppText variant="secondary" color="textSecondary">
            {t('import.keepOpen')}
          </AppText>
        </Card>
      </ScreenScrollView>
    </ImportLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
