import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/ui/AppText';
import type { CuttingFormControl } from '../../hooks/useCuttingForm';
import { MethodPicker } from './MethodPicker';

export function MethodSection({ control }: { control: CuttingFormControl }) {
  const { t } = useTranslation('cuttingForm');
  const { field } = useController({ control, name: 'method' });

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('method')}
      </AppText>
      <MethodPicker value={field.value} onChange={field.onChange} />
    </>
  );
}
