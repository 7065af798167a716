import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toCalendarDate, toTimeOfDay } from '../../../../domain/calendar';
import { LIMITS, type Cutting, type CuttingEvent } from '../../../../domain/records';
import { useServices } from '../../../../shared/ServicesContext';
import { Button } from '../../../../shared/ui/Button';
import { DateField } from '../../../../shared/ui/DateField';
import { FormTextField } from '../../../../shared/ui/FormTextField';
import { TimeField } from '../../../../shared/ui/TimeField';
import { selectToday } from '../../../../store/clock/clockSlice';
import { showNotice } from '../../../../store/feedback/feedbackThunks';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { editEvent } from '../../../../store/library/cuttingThunks';
import { createEventSchema } from './detailSchemas';
import { deleteEventWithUndo } from './detailThunks';
import { SheetSection } from './SheetSection';

interface EventFormProps {
  cutting: Cutting;
  event: CuttingEvent;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function EventForm({ cutting, event, onDirtyChange, onSaved }: EventFormProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventSchema(t, cutting, event, clock)),
    defaultValues: {
      date: toCalendarDate(event.at),
      time: toTimeOfDay(event.at),
      note: event.note ?? '',
    },
  });
  // An earlier date can make a future time valid.
  const date = useController({ control, name: 'date', rules: { deps: 'time' } });
  const time = useController({ control, name: 'time' });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async values => {
    const { status, changes } = await dispatch(
      runUndoableAction(
        editEvent(cutting.id, { eventId: event.id, ...values }),
        t('entry.updated'),
      ),
    );
    if (changes.length > 0) {
      onSaved();
    } else if (status === 'saved') {
      dispatch(showNotice(t('entry.deletedElsewhere'), 'error'));
    }
  });

  async function handleDelete() {
    const { status } = await dispatch(deleteEventWithUndo(event));
    if (status === 'saved') {
      onSaved();
    }
  }

  return (
    <>
      <DateField
        icon="calendar-outline"
        label={t('entry.date')}
        value={date.field.value}
        minimumDate={cutting.startDate}
        maximumDate={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <TimeField
        icon="clock-outline"
        label={t('entry.time')}
        value={time.field.value}
        error={time.fieldState.error?.message}
        onChange={time.field.onChange}
      />
      <SheetSection>
        <FormTextField
          control={control}
          name="note"
          label={t('entry.note')}
          placeholder={t('entry.notePlaceholder')}
          characterLimit={LIMITS.noteLength}
          multiline
        />
      </SheetSection>
      <SheetSection>
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('common:delete')}
          onPress={() => void handleDelete()}
        />
      </SheetSection>
    </>
  );
}
