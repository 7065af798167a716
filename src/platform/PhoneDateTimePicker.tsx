import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/DateTimePicker';
import { PhoneDateTimePickerDialog } from './PhoneDateTimePickerDialog';
import { PhoneDateTimePickerModal } from './PhoneDateTimePickerModal';

export function PhoneDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <PhoneDateTimePickerDialog {...props} />
  ) : (
    <PhoneDateTimePickerModal {...props} />
  );
}
