import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { NumberStepper } from '../../../../shared/ui/NumberStepper';

/** The `quantity` field of the surrounding `FormProvider`: a count from 1 to `batchQuantity`. */
export function QuantityField({ batchQuantity }: { batchQuantity: number }) {
  const { t } = useTranslation('cuttingDetail');
  const { field, fieldState } = useController<{ quantity: number }>({ name: 'quantity' });
  const remainingCount = batchQuantity - field.value;

  return (
    <>
      <NumberStepper
        label={t('archive.quantity')}
        value={field.value}
        min={1}
        max={batchQuantity}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {!fieldState.error && (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {remainingCount > 0
            ? t('archive.remaining', { count: remainingCount })
            : t('archive.wholeBatch')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.lg } });
