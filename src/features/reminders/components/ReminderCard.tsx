import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CuttingAggregate } from '../../../domain/aggregate';
import type { Reminder } from '../../../domain/records';
import { getTaskName, joinLabels } from '../../../i18n/labels';
import { useFormatters } from '../../../shared/format/useFormatters';
import { createStyles } from '../../../shared/theme/createStyles';
import { Button } from '../../../shared/ui/Button';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../store/hooks';
import { pauseReminder, resumeReminder } from '../../../store/reminders/reminderThunks';
import { useReminderStatus } from '../hooks/useReminderStatus';
import { useSnoozeActions } from '../hooks/useSnoozeActions';
import { ReminderFormSheet } from './ReminderFormSheet';
import { ReminderPill } from './ReminderPill';

interface ReminderCardProps {
  aggregate: CuttingAggregate;
  reminder: Reminder;
}

export function ReminderCard({ aggregate, reminder }: ReminderCardProps) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { dueDate } = useReminderStatus(reminder);
  const snoozeActions = useSnoozeActions(reminder);
  const [openSheet, setOpenSheet] = useState<'edit' | 'snooze' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const task = getTaskName(tCommon, reminder);
  const { archived } = aggregate.cutting;

  function runAction(createThunk: typeof pauseReminder, message: string): void {
    void dispatch(runUndoableAction(createThunk(aggregate.id, reminder.id), message));
  }

  function renderAction(label: string, onPress: () => void, isDisabled = false) {
    return (
      <Button
        variant="text"
        isCompact
        label={label}
        accessibilityLabel={t('list.actionLabel', { action: label, task })}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.action}
      />
    );
  }

  const detail = joinLabels(
    !reminder.paused && !archived && formatDate(dueDate, 'weekdayDayMonth'),
    formatTime(reminder.timeOfDay),
  );

  return (
    <View style={styles.card}>
      <ReminderPill aggregate={aggregate} reminder={reminder} detail={detail} />
      {!archived && (
        <View style={styles.actions}>
          {renderAction(tCommon('edit'), () => setOpenSheet('edit'))}
          {renderAction(t('snooze.action'), () => setOpenSheet('snooze'), reminder.paused)}
          {reminder.paused
            ? renderAction(t('list.resume'), () =>
                runAction(resumeReminder, t('list.resumedNotice')),
              )
            : renderAction(t('list.pause'), () => runAction(pauseReminder, t('list.pausedNotice')))}
        </View>
      )}
      <MenuSheet
        isOpen={openSheet === 'snooze'}
        title={t('snooze.title', { task })}
        actions={snoozeActions}
        onClose={closeSheet}
      />
      {openSheet === 'edit' && (
        <ReminderFormSheet aggregate={aggregate} reminder={reminder} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { borderRadius: radii.panel, backgroundColor: colors.surfaceRaised },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  action: { flexGrow: 1 },
}));
