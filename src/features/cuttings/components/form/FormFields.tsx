import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScrollToFocusedInput } from '../../../../shared/hooks/useScrollToFocusedInput';
import { spacing } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { DateField } from '../../../../shared/ui/DateField';
import { ScreenScrollView } from '../../../../shared/ui/ScreenScrollView';
import type { CuttingForm } from '../../hooks/useCuttingForm';
import { useScrollToError } from '../../hooks/useScrollToError';
import { MethodSection } from './MethodSection';
import { MoreDetails } from './MoreDetails';
import { SuggestingField } from './SuggestingField';

interface FormFieldsProps {
  form: CuttingForm;
  banner?: ReactNode;
  photoSection?: ReactNode;
  hasMethodSuggestion?: boolean;
  reminderSwitch: ReactNode;
}

/** The scrolling fields that New cutting and Edit share. */
export function FormFields({
  form,
  banner,
  photoSection,
  hasMethodSuggestion = false,
  reminderSwitch,
}: FormFieldsProps) {
  const { t } = useTranslation('cuttingForm');
  const { control } = form;
  const { scrollViewRef, contentRef, createFieldRef } = useScrollToError(form.formState);
  const focusProps = useScrollToFocusedInput(scrollViewRef, contentRef);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.scrollContent}
      {...focusProps}
    >
      <View ref={contentRef} style={styles.fields}>
        {banner}
        <View ref={createFieldRef('parentPlant')}>
          <SuggestingField
            control={control}
            name="parentPlant"
            autoFocus={form.formState.defaultValues?.parentPlant === ''}
          />
        </View>
        {photoSection}
        <MethodSection control={control} hasSuggestion={hasMethodSuggestion} />
        <View ref={createFieldRef('startDate')}>
          <Card isPadded={false}>
            <Controller
              control={control}
              name="startDate"
              render={({ field, fieldState }) => (
                <DateField
                  label={t('started')}
                  value={field.value}
                  maximumDate={form.latestStartDate}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            {reminderSwitch}
          </Card>
        </View>
        <MoreDetails form={form} createFieldRef={createFieldRef} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // The footer already clears the home bar.
  scrollContent: { paddingBottom: spacing.lg },
  fields: { gap: spacing.md },
});
