import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Banner } from '../../../shared/ui/Banner';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import type { RestoreResult } from '../../../store/backup/restoreThunks';
import { RestoreChanges } from './RestoreChanges';

export function RestoreResultView({
  result,
  onRetry,
}: {
  result: RestoreResult;
  onRetry: () => void;
}) {
  const { t } = useTranslation(['backup', 'common']);
  useAnnouncement(t('restore.doneTitle'));
  return (
    <ScreenScrollView>
      <EmptyState
        isInline
        illustration={<CuttingIllustration method="water" stage={8} />}
        title={t('restore.doneTitle')}
        message={t('restore.doneMessage')}
      />
      {result.failedPhotoCount > 0 && (
        <Banner
          tone="error"
          message={t('restore.failedPhotos', { count: result.failedPhotoCount })}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
      <RestoreChanges summary={result} />
    </ScreenScrollView>
  );
}
