import { useTranslation } from 'react-i18next';
import type { CuttingAggregate } from '../../../domain/aggregate';
import type { Reminder } from '../../../domain/records';
import { getTaskName } from '../../../i18n/labels';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import { AppText } from '../../../shared/ui/AppText';
import { TaskPill } from '../../../shared/ui/TaskPill';
import { useReminderStatus } from '../hooks/useReminderStatus';
import { DoneButton } from './DoneButton';
import { DueText } from './DueText';
import { StatusLine } from './StatusLine';

interface ReminderPillProps {
  aggregate: CuttingAggregate;
  reminder: Reminder;
  /** A third line of text. */
  detail?: string;
}

export function ReminderPill({ aggregate: { cutting }, reminder, detail }: ReminderPillProps) {
  const { t } = useTranslation();
  const { t: tReminders } = useTranslation('reminders');
  const { dueDate, today } = useReminderStatus(reminder);
  const { icon, tint } = EVENT_APPEARANCES[reminder.kind];
  const isInactive = reminder.paused || cutting.archived;

  return (
    <TaskPill
      icon={isInactive ? 'pause' : icon}
      tint={isInactive ? 'textSecondary' : tint}
      title={getTaskName(t, reminder)}
      subtitle={
        <StatusLine label={t('interval', { count: reminder.intervalDays })}>
          {isInactive ? (
            <AppText variant="secondaryStrong">{tReminders('list.paused')}</AppText>
          ) : (
            <DueText dueDate={dueDate} today={today} />
          )}
        </StatusLine>
      }
      detail={detail}
      trailing={!isInactive && <DoneButton cutting={cutting} reminder={reminder} />}
    />
  );
}
