import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Cutting } from '../../../../domain/records';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/Button';
import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { Sheet } from '../../../../shared/ui/Sheet';
import type { PottingFlow } from '../../hooks/usePottingFlow';
import { createQuantitySchema } from './detailSchemas';
import { QuantityField } from './QuantityField';
import { SheetSection } from './SheetSection';

interface PottingProps {
  cutting: Cutting;
  flow: PottingFlow;
}

function PottedQuantityForm({ cutting, flow }: PottingProps) {
  const { t } = useTranslation('cuttingDetail');
  const form = useForm({
    resolver: zodResolver(z.object({ quantity: createQuantitySchema(t, cutting.quantity) })),
    mode: 'onChange',
    defaultValues: { quantity: cutting.quantity },
  });
  const isPartial = useWatch({ control: form.control, name: 'quantity' }) < cutting.quantity;
  const submitForm = form.handleSubmit(({ quantity }) => flow.submitQuantity(quantity));

  return (
    <FormProvider {...form}>
      <QuantityField batchQuantity={cutting.quantity} />
      <SheetSection>
        <Button
          label={t(isPartial ? 'potting.archive' : 'potting.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </SheetSection>
    </FormProvider>
  );
}

export function PottingSheets({ cutting, flow }: PottingProps) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  return (
    <>
      <Sheet
        isOpen={flow.stepName === 'quantity'}
        isPadded={false}
        title={t('common:eventType.potted')}
        onClose={flow.cancelPotting}
      >
        <PottedQuantityForm cutting={cutting} flow={flow} />
      </Sheet>
      <ConfirmSheet
        isOpen={flow.stepName === 'offer'}
        isLoading={flow.isArchiving}
        title={t('potting.title')}
        message={t('potting.message')}
        confirmLabel={t('potting.archive')}
        cancelLabel={t('potting.keep')}
        onConfirm={() => void flow.archiveAsPotted()}
        onClose={flow.declineArchiving}
      >
        {flow.hasRootingReminders && (
          <AppText color="textSecondary">{t('potting.pauseMessage')}</AppText>
        )}
      </ConfirmSheet>
    </>
  );
}
