import { useTranslation } from 'react-i18next';
import type { Reminder } from '../../../domain/records';
import type { MenuAction } from '../../../shared/ui/MenuSheet';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../store/hooks';
import { snoozeReminder } from '../../../store/reminders/reminderThunks';

const SNOOZE_DAY_COUNTS = [1, 2, 7];

/** Returns one menu action per snooze duration. */
export function useSnoozeActions({ id, cuttingId, nextDueDate }: Reminder): MenuAction[] {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  return SNOOZE_DAY_COUNTS.map(dayCount => ({
    label: t('snooze.option', { count: dayCount }),
    icon: 'alarm-snooze',
    onPress: () => {
      const snooze = snoozeReminder(cuttingId, { reminderId: id, dueDate: nextDueDate, dayCount });
      void dispatch(runUndoableAction(snooze, t('snooze.notice', { count: dayCount })));
    },
  }));
}
