import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CuttingAggregate } from '../../../../domain/aggregate';
import {
  getChangedDetails,
  toFormValues,
  type CuttingFormResult,
} from '../../../../domain/cuttingForm';
import { isScheduled } from '../../../../domain/reminderSchedule';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../../store/hooks';
import { editCuttingWithReminders } from '../../../../store/library/cuttingFormThunks';
import { editCutting } from '../../../../store/library/cuttingThunks';
import { useCuttingForm } from '../../hooks/useCuttingForm';
import { FormFields } from './FormFields';
import { FormFrame } from './FormFrame';
import { ReminderSwitch } from './ReminderSwitch';

export function EditCuttingForm({ aggregate }: { aggregate: CuttingAggregate }) {
  const { t } = useTranslation('cuttingForm');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Changes are relative to this version, so a field that syncs in meanwhile is not overwritten.
  const [original] = useState(aggregate.cutting);
  const form = useCuttingForm(
    toFormValues(original, aggregate.reminders.some(isScheduled)),
    aggregate.cutting,
  );
  const method = useWatch({ control: form.control, name: 'method' });
  const areRemindersOffered = method !== original.method && !aggregate.cutting.archived;

  async function saveChanges({ hasDefaultReminders, ...details }: CuttingFormResult) {
    const changedDetails = getChangedDetails(original, details);
    if (Object.keys(changedDetails).length === 0) {
      return true;
    }
    const action =
      areRemindersOffered && hasDefaultReminders
        ? editCuttingWithReminders(original.id, changedDetails)
        : editCutting(original.id, changedDetails);
    const { status } = await dispatch(runUndoableAction(action, t('changesSaved')));
    return status === 'saved';
  }

  return (
    <FormFrame
      mode="edit"
      form={form}
      hasChanges={form.formState.isDirty}
      onSave={saveChanges}
      onSaved={() => navigation.goBack()}
    >
      <FormFields
        form={form}
        reminderSwitch={areRemindersOffered && <ReminderSwitch control={form.control} isEditing />}
      />
    </FormFrame>
  );
}
