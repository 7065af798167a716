import { useTranslation } from 'react-i18next';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { EmptyState } from '../../../shared/ui/EmptyState';

interface TasksEmptyStateProps {
  reason: 'noTasks' | 'filtered' | 'overdue' | 'today' | 'upcoming' | 'day';
  onClearFilter: () => void;
}

export function TasksEmptyState({ reason, onClearFilter }: TasksEmptyStateProps) {
  const { t } = useTranslation('reminders');
  return (
    <EmptyState
      isInline={reason !== 'noTasks'}
      illustration={<CuttingIllustration method="water" stage={reason === 'noTasks' ? 3 : 6} />}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={
        reason === 'filtered' ? { label: t('filter.clear'), onPress: onClearFilter } : undefined
      }
    />
  );
}
