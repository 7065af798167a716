import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS, REMINDER_KINDS } from '../../../domain/records';
import type { ReminderDetails } from '../../../domain/reminderActions';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { Divider } from '../../../shared/ui/Divider';
import { FilterChip } from '../../../shared/ui/FilterChip';
import { FormTextField } from '../../../shared/ui/FormTextField';
import { NumberStepper } from '../../../shared/ui/NumberStepper';
import { TimeField } from '../../../shared/ui/TimeField';
import { createReminderFormSchema } from '../reminderForm';
import { FieldGroup } from './FieldGroup';

interface ReminderFormProps {
  initialDetails: ReminderDetails;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (details: ReminderDetails) => Promise<void>;
  /** Omit it for a reminder that is not stored yet. */
  onDelete?: () => void;
}

export function ReminderForm({
  initialDetails,
  onDirtyChange,
  onSubmit,
  onDelete,
}: ReminderFormProps) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const { control, handleSubmit, formState } = useForm<ReminderDetails>({
    defaultValues: initialDetails,
    resolver: zodResolver(createReminderFormSchema(t)),
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = formState;
  const selectedKind = useWatch({ control, name: 'kind' });

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <View role="radiogroup" aria-label={t('form.kind')}>
            <ChipRow isWrapping>
              {REMINDER_KINDS.map(kind => (
                <FilterChip
                  key={kind}
                  role="radio"
                  icon={EVENT_APPEARANCES[kind].icon}
                  label={tCommon(`eventType.${kind}`)}
                  isSelected={kind === field.value}
                  onPress={() => field.onChange(kind)}
                />
              ))}
            </ChipRow>
          </View>
        )}
      />
      {selectedKind === 'custom' && (
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          characterLimit={LIMITS.reminderTitleLength}
          enterKeyHint="done"
        />
      )}
      <FieldGroup>
        <Controller
          control={control}
          name="intervalDays"
          render={({ field, fieldState }) => (
            <NumberStepper
              label={t('form.interval')}
              value={field.value}
              min={1}
              max={LIMITS.intervalDays}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Divider />
        <Controller
          control={control}
          name="timeOfDay"
          render={({ field }) => (
            <TimeField label={t('form.time')} value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldGroup>
      <Button
        label={tCommon('save')}
        isLoading={isSubmitting}
        onPress={() => void handleSubmit(onSubmit)()}
      />
      {onDelete && (
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('form.delete')}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
