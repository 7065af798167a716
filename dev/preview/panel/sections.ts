import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { StorageSection } from './StorageSection';

export const SECTIONS = [
  // In display order.
  DataSection,
  ClockSection,
  DeviceSection,
  BillingSection,
  StorageSection,
];
