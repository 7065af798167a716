import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/ui/AppText';
import { MethodSuggestion } from '../../../insights/components/MethodSuggestion';
import type { CuttingFormControl } from '../../hooks/useCuttingForm';
import { MethodPicker } from './MethodPicker';

interface MethodSectionProps {
  control: CuttingFormControl;
  hasSuggestion: boolean;
}

export function MethodSection({ control, hasSuggestion }: MethodSectionProps) {
  const { t } = useTranslation('cuttingForm');
  const { field } = useController({ control, name: 'method' });
  const plantName = useWatch({ control, name: 'parentPlant' });

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('method')}
      </AppText>
      {hasSuggestion && (
        <MethodSuggestion
          plantName={plantName}
          selectedMethod={field.value}
          onSelect={field.onChange}
        />
      )}
      <MethodPicker value={field.value} onChange={field.onChange} />
    </>
  );
}
