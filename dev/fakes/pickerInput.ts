import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerInput(value: Date, mode: DateTimePickerProps['mode']): string {
  return format(value, INPUT_FORMATS[mode]);
}

/** Applies `text` (`2026-03-01` or `18:30`) to `value` within the limits, as a phone's picker does. */
export function parsePickerInput(text: string, props: DateTimePickerProps): Date {
  const { mode, value, minimumDate, maximumDate } = props;
  const parsed = parse(text, INPUT_FORMATS[mode], value);
  if (!isValid(parsed)) {
    throw new Error(`Picker text "${text}" does not match the format ${INPUT_FORMATS[mode]}`);
  }
  const result =
    mode === 'date'
      ? set(parsed, { hours: value.getHours(), minutes: value.getMinutes() })
      : parsed;
  if (minimumDate && result < minimumDate) {
    return minimumDate;
  }
  return maximumDate && result > maximumDate ? maximumDate : result;
}
