import { toInstant, toTimeOfDay, type TimeOfDay } from '../../domain/calendar';
import { useFormatters } from '../format/useFormatters';
import type { IconName } from './Icon';
import { PickerRow } from './PickerRow';

// The picker needs a date; this one has no daylight saving transition, so every time exists.
const REFERENCE_DATE = '2024-01-10';

interface TimeFieldProps {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  icon?: IconName;
  error?: string;
}

export function TimeField({ label, value, onChange, ...rowProps }: TimeFieldProps) {
  const { formatTime } = useFormatters();
  return (
    <PickerRow
      mode="time"
      title={label}
      valueText={formatTime(value)}
      value={new Date(toInstant(REFERENCE_DATE, value))}
      onConfirm={date => onChange(toTimeOfDay(date))}
      {...rowProps}
    />
  );
}
