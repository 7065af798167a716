import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../../domain/records';
import { spacing } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { Divider } from '../../../../shared/ui/Divider';
import { FormTextField } from '../../../../shared/ui/FormTextField';
import { Icon } from '../../../../shared/ui/Icon';
import { ListRow } from '../../../../shared/ui/ListRow';
import { NumberStepper } from '../../../../shared/ui/NumberStepper';
import { SwitchRow } from '../../../../shared/ui/SwitchRow';
import type { CuttingForm } from '../../hooks/useCuttingForm';
import type { CreateFieldRef } from '../../hooks/useScrollToError';
import { SuggestingField } from './SuggestingField';

interface MoreDetailsProps {
  form: CuttingForm;
  createFieldRef: CreateFieldRef;
}

/** The optional fields. They start expanded when one has a value, and expand on an error. */
export function MoreDetails({ form, createFieldRef }: MoreDetailsProps) {
  const { t } = useTranslation('cuttingForm');
  const { control } = form;
  const { errors } = form.formState;
  const [isExpanded, setIsExpanded] = useState(() => {
    const { label, notes, location, quantity, hasRootingHormone } = form.getValues();
    return Boolean(label || notes || location) || quantity !== 1 || hasRootingHormone;
  });
  if (!isExpanded && (errors.label ?? errors.notes ?? errors.location ?? errors.quantity)) {
    setIsExpanded(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        title={t('moreDetails')}
        subtitle={isExpanded ? undefined : t('moreDetailsSummary')}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <View style={styles.textFields}>
            <View ref={createFieldRef('label')}>
              <FormTextField
                control={control}
                name="label"
                label={t('label')}
                placeholder={t('labelPlaceholder')}
                characterLimit={LIMITS.nameLength}
                enterKeyHint="done"
              />
            </View>
            <View ref={createFieldRef('notes')}>
              <FormTextField
                control={control}
                name="notes"
                label={t('note')}
                characterLimit={LIMITS.noteLength}
                multiline
              />
            </View>
            <View ref={createFieldRef('location')}>
              <SuggestingField control={control} name="location" />
            </View>
          </View>
          <View ref={createFieldRef('quantity')}>
            <Controller
              control={control}
              name="quantity"
              render={({ field, fieldState }) => (
                <NumberStepper
                  label={t('quantity')}
                  min={1}
                  max={LIMITS.quantity}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
          <Divider />
          <Controller
            control={control}
            name="hasRootingHormone"
            render={({ field }) => (
              <SwitchRow
                title={t('rootingHormone')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  textFields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
