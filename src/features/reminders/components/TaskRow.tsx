import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/calendar';
import type { Task } from '../../../domain/tasks';
import { getCuttingName, getCuttingQualifier, getTaskName } from '../../../i18n/labels';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import { useFormatters } from '../../../shared/format/useFormatters';
import { AppText } from '../../../shared/ui/AppText';
import { TaskPill } from '../../../shared/ui/TaskPill';
import type { TaskItem } from '../taskListItems';
import { DoneButton } from './DoneButton';
import { DueText } from './DueText';
import { StatusLine } from './StatusLine';

interface TaskRowProps extends Task {
  status: TaskItem['status'];
  today: CalendarDate;
  onPress: (task: Task) => void;
  onDonePress: (tasks: readonly Task[]) => void;
}

/** Takes the task's fields, which keep their identity when another task changes. */
export const TaskRow = memo(function TaskRow({
  status,
  today,
  onPress,
  onDonePress,
  ...task
}: TaskRowProps) {
  const { t } = useTranslation();
  const { t: tReminders } = useTranslation('reminders');
  const { formatTime } = useFormatters();
  const { cutting, reminder, dueDate } = task;
  const isCompleted = status === 'completed';

  function renderStatus() {
    if (isCompleted) {
      return (
        <AppText variant="secondaryStrong" color="accent">
          {tReminders('doneToday')}
        </AppText>
      );
    }
    return status === 'open' && dueDate < today ? (
      <DueText dueDate={dueDate} today={today} />
    ) : (
      <AppText variant="secondaryStrong">{formatTime(reminder.timeOfDay)}</AppText>
    );
  }

  return (
    <TaskPill
      icon={EVENT_APPEARANCES[reminder.kind].icon}
      tint={isCompleted ? 'textSecondary' : EVENT_APPEARANCES[reminder.kind].tint}
      title={getCuttingName(t, cutting)}
      subtitle={<StatusLine label={getTaskName(t, reminder)}>{renderStatus()}</StatusLine>}
      detail={getCuttingQualifier(cutting)}
      onPress={() => onPress(task)}
      trailing={
        status !== 'recurrence' && (
          <DoneButton cutting={cutting} reminder={reminder} onPress={() => onDonePress([task])} />
        )
      }
    />
  );
});
