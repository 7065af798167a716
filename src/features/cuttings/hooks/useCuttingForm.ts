import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createCuttingFormSchema,
  getLatestStartDate,
  type CuttingFormResult,
  type CuttingFormValues,
} from '../../../domain/cuttingForm';
import { LIMITS, type Cutting } from '../../../domain/records';
import { useFormatters } from '../../../shared/format/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';

export type CuttingFormControl = Control<CuttingFormValues, unknown, CuttingFormResult>;
export type CuttingForm = ReturnType<typeof useCuttingForm>;

/** Returns the form state with translated validation. `editedCutting` is absent for a new cutting. */
export function useCuttingForm(defaultValues: CuttingFormValues, editedCutting?: Cutting) {
  const { t } = useTranslation('cuttingForm');
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const latestStartDate = editedCutting ? getLatestStartDate(editedCutting, today) : today;
  const startDateTooLate = editedCutting?.archived
    ? t('error.startAfterEnd', { date: formatShortDate(latestStartDate, today) })
    : t('error.startInFuture');

  const resolver = useMemo(
    () =>
      zodResolver(
        createCuttingFormSchema(latestStartDate, {
          nameRequired: t('error.nameRequired'),
          nameTooLong: t('error.tooLong', { max: LIMITS.nameLength }),
          noteTooLong: t('error.tooLong', { max: LIMITS.noteLength }),
          quantityOutOfRange: t('error.quantityOutOfRange', { max: LIMITS.quantity }),
          startDateTooLate,
        }),
      ),
    [latestStartDate, startDateTooLate, t],
  );
  return { ...useForm({ defaultValues, resolver }), latestStartDate };
}
