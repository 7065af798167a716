import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../../../../domain/calendar';
import type { Cutting } from '../../../../domain/records';
import { useServices } from '../../../../shared/ServicesContext';
import { Button } from '../../../../shared/ui/Button';
import { DateField } from '../../../../shared/ui/DateField';
import { selectToday } from '../../../../store/clock/clockSlice';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { correctOutcome } from '../../../../store/library/cuttingThunks';
import { createOutcomeCorrectionSchema } from './detailSchemas';
import { OutcomeFields } from './OutcomeFields';
import { SheetSection } from './SheetSection';

interface OutcomeFormProps {
  cutting: Cutting;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

/** Corrects the outcome, failure reason and end date of an archived cutting. */
export function OutcomeForm({ cutting, onDirtyChange, onSaved }: OutcomeFormProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(createOutcomeCorrectionSchema(t, cutting, clock)),
    defaultValues: {
      outcome: cutting.outcome ?? 'none',
      failureReason: cutting.failureReason,
      endDate: cutting.archivedAt === null ? today : toCalendarDate(cutting.archivedAt),
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const endDate = useController({ control: form.control, name: 'endDate' });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = form.handleSubmit(async details => {
    const { status } = await dispatch(
      runUndoableAction(correctOutcome(cutting.id, details), t('outcome.updated')),
    );
    if (status === 'saved') {
      onSaved();
    }
  });

  return (
    <FormProvider {...form}>
      <OutcomeFields />
      <DateField
        icon="calendar-outline"
        label={t('outcome.endDate')}
        value={endDate.field.value}
        minimumDate={cutting.startDate}
        maximumDate={today}
        error={endDate.fieldState.error?.message}
        onChange={endDate.field.onChange}
      />
      <SheetSection>
        <Button
          label={t('common:save')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      </SheetSection>
    </FormProvider>
  );
}
