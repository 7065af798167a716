import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CuttingAggregate } from '../../../../domain/aggregate';
import type { CalendarDate } from '../../../../domain/calendar';
import type { Reminder } from '../../../../domain/records';
import {
  compareByDueTime,
  findNextReminder,
  isDue,
  isScheduled,
} from '../../../../domain/reminderSchedule';
import { getDueLabel, getTaskName } from '../../../../i18n/labels';
import { sizes, spacing } from '../../../../shared/theme/tokens';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { NotificationBanner } from '../../../reminders/components/NotificationBanner';
import { ReminderPill } from '../../../reminders/components/ReminderPill';

interface JournalRemindersProps {
  aggregate: CuttingAggregate;
  onShowReminders: () => void;
}

interface ScheduledRemindersProps extends JournalRemindersProps {
  reminders: readonly Reminder[];
  today: CalendarDate;
}

function ScheduledReminders({
  aggregate,
  reminders,
  today,
  onShowReminders,
}: ScheduledRemindersProps) {
  const { t } = useTranslation('cuttingDetail');
  const { t: translateCommon } = useTranslation();
  // A completed reminder keeps its pill, so the quick-log buttons below do not move between taps.
  const [pinnedIds] = useState(() =>
    [...reminders]
      .sort(compareByDueTime)
      .filter((reminder, index) => index === 0 || isDue(reminder, today))
      .map(reminder => reminder.id),
  );
  const hasPill = (reminder: Reminder) => pinnedIds.includes(reminder.id) || isDue(reminder, today);
  const otherReminder = findNextReminder(reminders.filter(reminder => !hasPill(reminder)));

  return (
    <View style={styles.list}>
      {reminders.filter(hasPill).map(reminder => (
        <ReminderPill key={reminder.id} aggregate={aggregate} reminder={reminder} />
      ))}
      {otherReminder && (
        <AppPressable
          accessibilityHint={t('reminders.showAll')}
          onPress={onShowReminders}
          style={styles.link}
        >
          <Icon name="bell-outline" color="textSecondary" size={18} />
          <AppText variant="secondary" color="textSecondary" style={styles.linkText}>
            {t('reminders.next', {
              task: getTaskName(translateCommon, otherReminder),
              due: getDueLabel(translateCommon, otherReminder.nextDueDate, today),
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
  const reminders = props.aggregate.reminders.filter(isScheduled);
  if (reminders.length === 0) {
    return null;
  }
  const selectionKey = [today, ...reminders.map(reminder => reminder.id)].join();
  return (
    <>
      <NotificationBanner />
      <ScheduledReminders key={selectionKey} reminders={reminders} today={today} {...props} />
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
  },
  linkText: { flex: 1 },
});
