import type { Connectivity } from './Connectivity';
import type { PlatformIdentity } from './PlatformIdentity';
import type { SyncBackend } from './SyncBackend';

export interface SyncServices {
  connectivity: Connectivity;
  identity: PlatformIdentity;
  /** Null in a build without Firebase settings. */
  syncBackend: SyncBackend | null;
}
