import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/calendar';
import type { Task } from '../../../domain/tasks';
import { getDueLabel } from '../../../i18n/labels';
import { useFormatters } from '../../../shared/format/useFormatters';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { useAppDispatch } from '../../../store/hooks';
import { completeTasksWithUndo } from '../../../store/reminders/reminderThunks';
import type { HeaderItem } from '../taskListItems';

interface TaskSectionHeaderProps {
  item: HeaderItem;
  today: CalendarDate;
  onDonePress: (tasks: readonly Task[]) => void;
}

export function TaskSectionHeader({
  item: { date, dueTasks },
  today,
  onDonePress,
}: TaskSectionHeaderProps) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();

  if (dueTasks.length === 0) {
    return (
      <SectionHeader
        title={date === today ? t('allDone') : getDueLabel(tCommon, date, today)}
        trailingText={formatDate(date, 'weekdayDayMonth')}
      />
    );
  }

  function completeDueTasks(): void {
    onDonePress(dueTasks);
    void dispatch(completeTasksWithUndo(dueTasks.map(task => task.reminder)));
  }

  return (
    <SectionHeader
      title={t('dueNow')}
      action={{ label: t('markDone', { count: dueTasks.length }), onPress: completeDueTasks }}
    />
  );
}
