import type { SyncConnection } from '../services/SyncBackend';
import { rethrowAs } from './SyncError';
import { getMeta, writeMeta, type SyncRun } from './SyncRun';

/** Deletes the account that awaits deletion, only if the session is that account's. */
export async function finishAccountDeletion(
  run: SyncRun,
  connection: SyncConnection,
): Promise<void> {
  const { pendingDeletionUid } = getMeta(run);
  if (pendingDeletionUid === null) {
    return;
  }
  if (connection.getSessionUid() === pendingDeletionUid) {
    await writeMeta(run, { hasRequestedDeletion: true });
    await connection.deleteAccount(pendingDeletionUid);
  }
  // The server ends the session last, so this also holds when the app was killed during the call.
  if (getMeta(run).hasRequestedDeletion && connection.getSessionUid() === null) {
    await writeMeta(run, { pendingDeletionUid: null });
  }
}

/** Clears the photo mirror that awaits deletion, only if the phone is signed in to its account. */
export async function finishMirrorDeletion(run: SyncRun): Promise<void> {
  const { identity, mediaStore } = run.services;
  const { pendingMirrorAccountId } = getMeta(run);
  if (pendingMirrorAccountId === null) {
    return;
  }
  const accountId = await identity.getAccountId().catch(rethrowAs('identity_unavailable'));
  if (accountId === pendingMirrorAccountId) {
    run.cancellation.throwIfCancelled();
    await mediaStore.mirror?.removeAll().catch(rethrowAs('identity_unavailable'));
    await writeMeta(run, { pendingMirrorAccountId: null });
  }
}
