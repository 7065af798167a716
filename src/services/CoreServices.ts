import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Sharer } from './Sharer';

export interface CoreServices {
  billing: Billing;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  device: Device;
  sharer: Sharer;
  storage: KeyValueStorage;
}
