import type { SyncConnection } from '../services/SyncBackend';
import { getMeta, writeMeta, type SyncRun } from './SyncRun';

/** Deletes the account that awaits deletion, only if the session is that account's. */
export async function finishPendingDeletion(
  run: SyncRun,
  connection: SyncConnection,
): Promise<void> {
  const { pendingDeletionUid } = getMeta(run);
  if (pendingDeletionUid !== null && pendingDeletionUid === connection.getSessionUid()) {
    await connection.deleteAccount(pendingDeletionUid);
    await writeMeta(run, { pendingDeletionUid: null });
  }
}
