import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDayNumber, type CalendarDate } from '../../../domain/calendar';
import { isLive, type Reminder } from '../../../domain/records';
import { findNextReminder } from '../../../domain/reminderSchedule';
import { getEffectiveDueDate } from '../../../domain/tasks';
import {
  getCuttingName,
  getCuttingQualifier,
  getDueLabel,
  getTaskName,
  type Translate,
} from '../../../i18n/labels';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import type { TintToken } from '../../../shared/theme/tints';
import type { IconName } from '../../../shared/ui/Icon';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { selectStoredResumeDate } from '../../../store/reminders/reminderSelectors';

export interface TaskSummary {
  icon: IconName;
  tint: TintToken;
  title: string;
  /** Null when no reminder is scheduled. */
  dueLabel: string | null;
  /** The reminder that Done completes; null unless it is due. */
  dueReminder: Reminder | null;
}

function summarizeReminder(
  t: Translate,
  reminder: Reminder,
  dueDate: CalendarDate,
  today: CalendarDate,
): TaskSummary {
  const title = getTaskName(t, reminder);
  if (dueDate < today) {
    return {
      icon: 'alert-circle',
      tint: 'danger',
      title,
      dueLabel: t('overdue'),
      dueReminder: reminder,
    };
  }
  return {
    ...EVENT_APPEARANCES[reminder.kind],
    title,
    dueLabel: getDueLabel(t, dueDate, today),
    dueReminder: dueDate === today ? reminder : null,
  };
}

/** What a Home card or row shows; null once the cutting is deleted. */
export function useCuttingSummary(cuttingId: string) {
  const { t } = useTranslation(['common', 'home']);
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const resumeDate = useAppSelector(selectStoredResumeDate);
  const aggregate = useAppSelector(state => selectAggregate(state, cuttingId));
  if (!aggregate) {
    return null;
  }

  const { cutting, reminders } = aggregate;
  const nextReminder = findNextReminder(reminders);
  const task: TaskSummary = nextReminder
    ? summarizeReminder(t, nextReminder, getEffectiveDueDate(nextReminder, resumeDate), today)
    : {
        icon: 'bell-off-outline',
        tint: 'textSecondary',
        title: t(reminders.some(isLive) ? 'home:remindersPaused' : 'home:noReminders'),
        dueLabel: null,
        dueReminder: null,
      };
  const labels = {
    name: getCuttingName(t, cutting),
    qualifier: getCuttingQualifier(cutting),
    day: t('dayNumber', { day: getDayNumber(cutting.startDate, today) }),
    method: t(`method.${cutting.method}`),
    stage: t(`stage.${cutting.stage}`),
  };

  return {
    aggregate,
    labels,
    task,
    accessibilityLabel: [...Object.values(labels), task.title, task.dueLabel]
      .filter(Boolean)
      .join(', '),
    openDetail: () => navigation.navigate('CuttingDetail', { cuttingId }),
  };
}
