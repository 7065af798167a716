import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutcomeDetails } from '../../../../domain/archiveActions';
import { FAILURE_REASONS } from '../../../../domain/records';
import { AppText } from '../../../../shared/ui/AppText';
import { ChipRow } from '../../../../shared/ui/ChipRow';
import { FieldError } from '../../../../shared/ui/FieldError';
import { FilterChip } from '../../../../shared/ui/FilterChip';
import { OptionRow } from '../../../../shared/ui/OptionRow';
import { OUTCOME_APPEARANCES } from '../../../archive/outcomeAppearance';
import { SheetSection } from './SheetSection';

const SELECTABLE_OUTCOMES = ['potted', 'failed', 'given'] as const;

/** The `outcome` and `failureReason` fields of the surrounding `FormProvider`. */
export function OutcomeFields({ isOutcomeFixed = false }: { isOutcomeFixed?: boolean }) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const { field: outcomeField, fieldState } = useController<OutcomeDetails, 'outcome'>({
    name: 'outcome',
  });
  const { field: reasonField } = useController<OutcomeDetails, 'failureReason'>({
    name: 'failureReason',
  });

  return (
    <>
      {!isOutcomeFixed && (
        <View role="radiogroup">
          {SELECTABLE_OUTCOMES.map(outcome => (
            <OptionRow
              key={outcome}
              title={t(`common:outcome.${outcome}`)}
              subtitle={t(`archive.description.${outcome}`)}
              icon={OUTCOME_APPEARANCES[outcome].icon}
              iconColor={OUTCOME_APPEARANCES[outcome].tint}
              isSelected={outcome === outcomeField.value}
              onPress={() => outcomeField.onChange(outcome)}
            />
          ))}
          <FieldError message={fieldState.error?.message} />
        </View>
      )}
      {outcomeField.value === 'failed' && (
        <SheetSection>
          <AppText variant="label" color="textSecondary">
            {t('archive.reason')}
          </AppText>
          <ChipRow isWrapping>
            {FAILURE_REASONS.map(reason => (
              <FilterChip
                key={reason}
                role="radio"
                label={t(`common:failureReason.${reason}`)}
                isSelected={reason === reasonField.value}
                onPress={() => reasonField.onChange(reason === reasonField.value ? null : reason)}
              />
            ))}
          </ChipRow>
        </SheetSection>
      )}
    </>
  );
}
