import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CuttingAggregate } from '../../../../domain/aggregate';
import type { CalendarDate } from '../../../../domain/calendar';
import { getTasks, type Task } from '../../../../domain/tasks';
import { getDueLabel, getTaskName } from '../../../../i18n/labels';
import { sizes, spacing } from '../../../../shared/theme/tokens';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { selectStoredResumeDate } from '../../../../store/reminders/reminderSelectors';
import { NotificationBanner } from '../../../reminders/components/NotificationBanner';
import { ReminderPill } from '../../../reminders/components/ReminderPill';

const getReminderId = (task: Task) => task.reminder.id;

interface JournalRemindersProps {
  aggregate: CuttingAggregate;
  onShowReminders: () => void;
}

interface TaskPillsProps extends JournalRemindersProps {
  /** Soonest first. */
  tasks: readonly Task[];
  today: CalendarDate;
}

function TaskPills({ aggregate, tasks, today, onShowReminders }: TaskPillsProps) {
  const { t } = useTranslation(['common', 'cuttingDetail']);
  const dueIds = tasks.filter(task => task.dueDate <= today).map(getReminderId);
  // A completed reminder keeps its pill and index, so that nothing moves between two taps.
  const [pinnedIds] = useState(dueIds.length > 0 ? dueIds : tasks.slice(0, 1).map(getReminderId));
  const pillIds = [...new Set([...pinnedIds, ...dueIds])];
  const pillTasks = pillIds.flatMap(id => tasks.filter(task => task.reminder.id === id));
  const otherTask = tasks.find(task => !pillTasks.includes(task));

  return (
    <View style={styles.list}>
      {pillTasks.map(({ reminder }) => (
        <ReminderPill key={reminder.id} aggregate={aggregate} reminder={reminder} />
      ))}
      {otherTask && (
        <AppPressable
          accessibilityHint={t('cuttingDetail:reminders.showAll')}
          onPress={onShowReminders}
          style={styles.link}
        >
          <Icon name="bell-outline" color="textSecondary" size={18} />
          <AppText variant="secondary" color="textSecondary" style={styles.linkText}>
            {t('cuttingDetail:reminders.other', {
              task: getTaskName(t, otherTask.reminder),
              due: getDueLabel(t, otherTask.dueDate, today),
            })}
          </AppText>
          <Icon name="chevron-right" color="textSecondary" size={18} />
        </AppPressable>
      )}
    </View>
  );
}

/** Shows every due reminder, or else the next one, and links to the others. */
export function JournalReminders(props: JournalRemindersProps) {
  const today = useAppSelector(selectToday);
  const tasks = getTasks([props.aggregate], useAppSelector(selectStoredResumeDate));
  if (tasks.length === 0) {
    return null;
  }
  const selectionKey = [today, ...tasks.map(getReminderId).sort()].join();
  return (
    <>
      <NotificationBanner />
      <TaskPills key={selectionKey} tasks={tasks} today={today} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The touch target extends into the gaps above and below.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  linkText: { flex: 1 },
});
