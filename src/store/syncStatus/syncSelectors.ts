import type { PlatformIdentity } from '../../services/PlatformIdentity';
import type { SyncMeta } from '../documents/syncMeta';
import type { RootState } from '../types';

export function selectSyncMeta(state: RootState): SyncMeta {
  return state.documents.syncMeta;
}

export function selectIsSyncEnabled(state: RootState, identity: PlatformIdentity): boolean {
  return selectSyncMeta(state).enabled ?? !identity.requiresConsent;
}

export function selectIsDeletionPending(state: RootState): boolean {
  const { pendingDeletionUid, pendingMirrorAccountId } = selectSyncMeta(state);
  return pendingDeletionUid !== null || pendingMirrorAccountId !== null;
}
