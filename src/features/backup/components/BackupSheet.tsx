import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/ui/AppText';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import type { useBackup } from '../hooks/useBackup';
import { JobProgressView } from './JobProgressView';
import { MissingPhotoReport } from './MissingPhotoReport';

export function BackupSheet({
  jobState,
  backup,
  shareStatus,
  startBackup,
  saveBackup,
  closeBackup,
}: ReturnType<typeof useBackup>) {
  const { t } = useTranslation(['backup', 'common']);
  return (
    <Sheet
      isOpen={jobState.status !== 'idle' || backup !== null}
      title={t(backup ? 'create.readyTitle' : 'rows.create')}
      onClose={closeBackup}
    >
      {jobState.status === 'running' && <JobProgressView progress={jobState.progress} />}
      {jobState.status === 'failed' && (
        <>
          <Banner tone="error" message={t('create.failed')} />
          <Button icon="refresh" label={t('common:retry')} onPress={startBackup} />
        </>
      )}
      {backup && (
        <>
          <AppText color="textSecondary">{t('create.readyMessage')}</AppText>
          {backup.missingPhotos.length > 0 && (
            <MissingPhotoReport missingPhotos={backup.missingPhotos} />
          )}
          {shareStatus === 'failed' && <Banner tone="error" message={t('create.shareFailed')} />}
          <Button
            icon="tray-arrow-up"
            label={t('create.save')}
            isLoading={shareStatus === 'sharing'}
            onPress={() => void saveBackup(backup)}
          />
        </>
      )}
      <Button variant="secondary" label={t('common:cancel')} onPress={closeBackup} />
    </Sheet>
  );
}
