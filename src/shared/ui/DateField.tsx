import { useTranslation } from 'react-i18next';

import {
  countDaysBetween,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '../../domain/calendar';
import { useFormatters } from '../format/useFormatters';
import { useServices } from '../ServicesContext';
import type { IconName } from './Icon';
import { PickerRow } from './PickerRow';

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  icon?: IconName;
  error?: string;
}

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...rowProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatShortDate } = useFormatters();
  const today = toCalendarDate(clock.getNow());
  const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, value));

  return (
    <PickerRow
      mode="date"
      title={label}
      valueText={relativeDayKey ? t(relativeDayKey) : formatShortDate(value, today)}
      value={new Date(toInstant(value, '12:00'))}
      minimumDate={minimumDate ? new Date(toInstant(minimumDate)) : undefined}
      maximumDate={maximumDate ? new Date(toInstant(maximumDate, '23:59')) : undefined}
      onConfirm={date => onChange(toCalendarDate(date))}
      {...rowProps}
    />
  );
}
