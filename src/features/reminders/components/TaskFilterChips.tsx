import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_KINDS } from '../../../domain/records';
import type { Task } from '../../../domain/tasks';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { FilterChip } from '../../../shared/ui/FilterChip';
import { OptionSheet, type SheetOption } from '../../../shared/ui/OptionSheet';
import { listLocations, type TaskFilter } from '../taskFilter';

interface OptionChipProps<Value> {
  title: string;
  options: readonly SheetOption<Value | null>[];
  value: Value | null;
  onSelect: (value: Value | null) => void;
}

function OptionChip<Value extends string>(props: OptionChipProps<Value>) {
  const { title, options, value } = props;
  const { t } = useTranslation('reminders');
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;
  return (
    <>
      <FilterChip
        role="button"
        label={label}
        accessibilityLabel={t('filter.chipLabel', { filter: title, value: label })}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  );
}

interface TaskFilterChipsProps {
  /** Unfiltered, so that every location stays on offer. */
  tasks: readonly Task[];
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilterChips({ tasks, filter, onChange }: TaskFilterChipsProps) {
  const { t } = useTranslation('reminders');
  const { t: tCommon } = useTranslation();
  const locations = useMemo(() => listLocations(tasks), [tasks]);
  const hasLocationChip = filter.locationKey !== null || locations.some(({ name }) => name);

  return (
    <ChipRow>
      {hasLocationChip && (
        <OptionChip
          title={t('filter.location')}
          options={[
            { value: null, label: t('filter.allLocations') },
            ...locations.map(({ key, name }) => ({
              value: key,
              label: name ?? t('filter.noLocation'),
            })),
          ]}
          value={filter.locationKey}
          onSelect={locationKey => onChange({ ...filter, locationKey })}
        />
      )}
      <OptionChip
        title={t('filter.kind')}
        options={[
          { value: null, label: t('filter.allKinds'), icon: 'format-list-checks' },
          ...REMINDER_KINDS.map(kind => ({
            value: kind,
            label: tCommon(`eventType.${kind}`),
            icon: EVENT_APPEARANCES[kind].icon,
          })),
        ]}
        value={filter.kind}
        onSelect={kind => onChange({ ...filter, kind })}
      />
    </ChipRow>
  );
}
