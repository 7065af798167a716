import { useTranslation } from 'react-i18next';
import { ProgressStatus } from '../../../shared/ui/ProgressStatus';
import type { JobProgress } from '../hooks/useJob';

export function JobProgressView({ progress }: { progress: JobProgress | null }) {
  const { t } = useTranslation('backup');
  return (
    <ProgressStatus
      label={t(`phase.${progress?.phase ?? 'starting'}`)}
      percent={progress?.percent ?? 0}
      hint={t('keepOpen')}
    />
  );
}
