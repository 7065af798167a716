import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { FileSection } from './FileSection';
import { NotificationSection } from './NotificationSection';
import { PhotoSection } from './PhotoSection';
import { StorageSection } from './StorageSection';
import { SyncSection } from './SyncSection';

/** In display order. */
export const SECTIONS = [
  DataSection,
  ClockSection,
  SyncSection,
  NotificationSection,
  PhotoSection,
  BillingSection,
  FileSection,
  StorageSection,
  DeviceSection,
];
