import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Cutting, Outcome } from '../../../../domain/records';
import { READY_TO_POT_STAGE } from '../../../../domain/stages';
import { Button } from '../../../../shared/ui/Button';
import { useAppDispatch } from '../../../../store/hooks';
import { createArchiveSchema } from './detailSchemas';
import { archiveWithUndo } from './detailThunks';
import { OutcomeFields } from './OutcomeFields';
import { QuantityField } from './QuantityField';
import { SheetSection } from './SheetSection';

interface ArchiveFormProps {
  cutting: Cutting;
  /** Replaces the choice of outcome. */
  fixedOutcome?: Outcome;
  submitLabel: string;
  onSaved: () => void;
}

export function ArchiveForm({ cutting, fixedOutcome, submitLabel, onSaved }: ArchiveFormProps) {
  const { t } = useTranslation('cuttingDetail');
  const dispatch = useAppDispatch();
  const suggestedOutcome = cutting.stage >= READY_TO_POT_STAGE ? 'potted' : undefined;
  const form = useForm({
    resolver: zodResolver(createArchiveSchema(t, cutting)),
    mode: 'onChange',
    defaultValues: {
      outcome: fixedOutcome ?? suggestedOutcome,
      failureReason: null,
      quantity: cutting.quantity,
    },
  });

  const submitForm = form.handleSubmit(async details => {
    const { status } = await dispatch(archiveWithUndo(cutting, details));
    if (status === 'saved') {
      onSaved();
    }
  });

  return (
    <FormProvider {...form}>
      <OutcomeFields isOutcomeFixed={fixedOutcome !== undefined} />
      {cutting.quantity > 1 && <QuantityField batchQuantity={cutting.quantity} />}
      <SheetSection>
        <Button
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </SheetSection>
    </FormProvider>
  );
}
