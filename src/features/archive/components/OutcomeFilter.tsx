import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../../domain/records';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { FilterChip } from '../../../shared/ui/FilterChip';

const FILTER_VALUES = [null, 'potted', 'failed', 'given'] as const;

interface OutcomeFilterProps {
  value: Outcome | null;
  onChange: (outcome: Outcome | null) => void;
}

export function OutcomeFilter({ value, onChange }: OutcomeFilterProps) {
  const { t } = useTranslation(['archive', 'common']);
  return (
    <ChipRow>
      {FILTER_VALUES.map(outcome => (
        <FilterChip
          key={outcome ?? 'all'}
          role="radio"
          label={outcome ? t(`common:outcome.${outcome}`) : t('allOutcomes')}
          isSelected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </ChipRow>
  );
}
