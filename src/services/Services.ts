import type { CoreServices } from './CoreServices';
import type { FileServices } from './FileServices';
import type { NotificationServices } from './NotificationServices';
import type { PhotoServices } from './PhotoServices';
import type { SyncServices } from './SyncServices';

/** Everything outside the JavaScript runtime. An entry point supplies the implementations. */
export type Services = CoreServices &
  FileServices &
  NotificationServices &
  PhotoServices &
  SyncServices;
