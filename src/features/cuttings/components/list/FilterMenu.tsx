import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../shared/ui/FilterChip';
import { OptionSheet } from '../../../../shared/ui/OptionSheet';

interface FilterMenuProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  values: readonly Value[];
  value: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

/** A chip that shows the chosen value and opens the choices in a sheet. */
export function FilterMenu<Value extends string | number>({
  title,
  anyLabel,
  values,
  value,
  getLabel,
  onChange,
}: FilterMenuProps<Value>) {
  const { t } = useTranslation('home');
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value === null ? null : getLabel(value);

  return (
    <>
      <FilterChip
        role="button"
        label={valueLabel ?? title}
        accessibilityLabel={t('filter.chipLabel', { title, value: valueLabel ?? anyLabel })}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        title={title}
        options={[
          { value: null, label: anyLabel },
          ...values.map(option => ({ value: option, label: getLabel(option) })),
        ]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
