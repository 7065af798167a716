import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  createBlankValues,
  createValuesFromSource,
  type CuttingFormResult,
} from '../../../../domain/cuttingForm';
import { joinLabels } from '../../../../i18n/labels';
import { selectToday } from '../../../../store/clock/clockSlice';
import { selectPreferences, updatePreferences } from '../../../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { createCutting } from '../../../../store/library/cuttingThunks';
import { selectAggregate } from '../../../../store/library/librarySelectors';
import { useCuttingForm } from '../../hooks/useCuttingForm';
import { FormFields } from './FormFields';
import { FormFrame } from './FormFrame';
import { ReminderSwitch } from './ReminderSwitch';

interface NewCuttingFormProps {
  sourceCuttingId: string | null;
}

export function NewCuttingForm({ sourceCuttingId }: NewCuttingFormProps) {
  const { t } = useTranslation('cuttingForm');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { lastMethod, defaultReminderTime } = useAppSelector(selectPreferences);
  const source = useAppSelector(state =>
    sourceCuttingId ? selectAggregate(state, sourceCuttingId)?.cutting : undefined,
  );
  const [cuttingId] = useState(() => createUuid());
  const form = useCuttingForm(
    source ? createValuesFromSource(source, today) : createBlankValues(lastMethod, today),
  );

  async function saveCutting({ hasDefaultReminders, ...details }: CuttingFormResult) {
    const reminderTime = hasDefaultReminders ? defaultReminderTime : null;
    const { status } = await dispatch(
      createCutting({ id: cuttingId, details, sourceCuttingId, reminderTime }),
    );
    if (status !== 'saved') {
      return false;
    }
    if (details.method !== lastMethod) {
      void dispatch(updatePreferences({ lastMethod: details.method }));
    }
    return true;
  }

  return (
    <FormFrame
      mode="new"
      subtitle={source && t('takenFrom', { name: joinLabels(source.parentPlant, source.label) })}
      form={form}
      hasChanges={form.formState.isDirty}
      onSave={saveCutting}
      onSaved={() => navigation.dispatch(StackActions.replace('CuttingDetail', { cuttingId }))}
    >
      <FormFields form={form} reminderSwitch={<ReminderSwitch control={form.control} />} />
    </FormFrame>
  );
}
