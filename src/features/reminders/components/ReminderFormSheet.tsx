import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { CuttingAggregate } from '../../../domain/aggregate';
import type { TimeOfDay } from '../../../domain/calendar';
import { DEFAULT_REMINDERS, type ReminderTemplate } from '../../../domain/defaultReminders';
import { isLive, type Reminder } from '../../../domain/records';
import type { ReminderDetails } from '../../../domain/reminderActions';
import { getTaskName, type Translate } from '../../../i18n/labels';
import { FormSheet } from '../../../shared/ui/FormSheet';
import { selectPreferences } from '../../../store/documents/documentThunks';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteReminder, saveReminder } from '../../../store/reminders/reminderThunks';
import { ReminderForm } from './ReminderForm';

const BLANK_TEMPLATE: ReminderTemplate = { kind: 'custom', title: '', intervalDays: 7 };

/** Suggests the first default task of the method that the cutting lacks, else a custom task. */
function suggestDetails(
  { cutting, reminders }: CuttingAggregate,
  timeOfDay: TimeOfDay,
): ReminderDetails {
  const missingTemplate = DEFAULT_REMINDERS[cutting.method].find(
    ({ kind }) => !reminders.some(reminder => isLive(reminder) && reminder.kind === kind),
  );
  return { ...(missingTemplate ?? BLANK_TEMPLATE), timeOfDay };
}

/** A built-in title is shown translated. */
function toFormValues(t: Translate, details: ReminderDetails): ReminderDetails {
  const { kind, title, intervalDays, timeOfDay } = details;
  return { kind, title: title && getTaskName(t, details), intervalDays, timeOfDay };
}

interface ReminderFormSheetProps {
  aggregate: CuttingAggregate;
  /** The reminder to edit; omit it to add one. */
  reminder?: Reminder;
  onClose: () => void;
}

/** Open while mounted. */
export function ReminderFormSheet({ aggregate, reminder, onClose }: ReminderFormSheetProps) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultTime = useAppSelector(state => selectPreferences(state).defaultReminderTime);
  const [reminderId] = useState(() => reminder?.id ?? createUuid());
  const [storedDetails] = useState(() => reminder ?? suggestDetails(aggregate, defaultTime));
  const initialValues = toFormValues(tCommon, storedDetails);

  async function saveDetails(values: ReminderDetails): Promise<void> {
    // An unedited built-in title keeps its untranslated form.
    const title = values.title === initialValues.title ? storedDetails.title : values.title;
    const details = { ...values, title };
    const { status } = await dispatch(saveReminder(aggregate.id, { reminderId, details }));
    if (status === 'saved') {
      onClose();
    }
  }

  // Delete is here, not on the card, where a double tap would also delete the card that moves up.
  function deleteWithUndo(): void {
    onClose();
    const deletion = deleteReminder(aggregate.id, reminderId);
    void dispatch(runUndoableAction(deletion, t('list.deletedNotice')));
  }

  return (
    <FormSheet title={t(reminder ? 'form.editTitle' : 'form.addTitle')} onClose={onClose}>
      {onDirtyChange => (
        <ReminderForm
          initialDetails={initialValues}
          onDirtyChange={onDirtyChange}
          onSubmit={saveDetails}
          onDelete={reminder && deleteWithUndo}
        />
      )}
    </FormSheet>
  );
}
