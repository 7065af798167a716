import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Cutting, Reminder } from '../../../domain/records';
import { getCuttingName, getCuttingQualifier, getTaskName, joinLabels } from '../../../i18n/labels';
import { IconBadge } from '../../../shared/ui/IconBadge';
import { IconButton } from '../../../shared/ui/IconButton';
import { useAppDispatch } from '../../../store/hooks';
import { completeTasksWithUndo } from '../../../store/reminders/reminderThunks';
import { useReminderStatus } from '../hooks/useReminderStatus';

const DOUBLE_TAP_TIMEOUT_MS = 600;

interface DoneButtonProps {
  cutting: Cutting;
  reminder: Reminder;
  /** Called before the completion is stored. */
  onPress?: () => void;
}

/**
 * Completes `reminder` with Undo. Render it without a `key`: when a press makes the parent pass its
 * next reminder, the button ignores the second half of a double tap.
 */
export function DoneButton({ cutting, reminder, onPress }: DoneButtonProps) {
  const { t } = useTranslation();
  const { t: tReminders } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { isDue, isCompletedToday } = useReminderStatus(reminder);
  const [pressedReminderId, setPressedReminderId] = useState<string | null>(null);

  useEffect(() => {
    if (pressedReminderId === null) {
      return;
    }
    const timer = setTimeout(() => setPressedReminderId(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pressedReminderId]);

  const labelValues = {
    task: getTaskName(t, reminder),
    name: joinLabels(getCuttingName(t, cutting), getCuttingQualifier(cutting)),
  };

  if (isCompletedToday) {
    return (
      <View accessible role="img" aria-label={tReminders('alreadyDone', labelValues)}>
        <IconBadge icon="check-all" />
      </View>
    );
  }
  return (
    <IconButton
      icon="check"
      variant={isDue ? 'primary' : 'neutral'}
      label={isDue ? t('doneWithTask', labelValues) : tReminders('doneEarly', labelValues)}
      isDisabled={pressedReminderId !== null && pressedReminderId !== reminder.id}
      onPress={() => {
        setPressedReminderId(reminder.id);
        onPress?.();
        void dispatch(completeTasksWithUndo([reminder]));
      }}
    />
  );
}
