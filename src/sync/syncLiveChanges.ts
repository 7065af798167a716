import { selectStoredAggregates } from '../store/library/librarySelectors';
import { watchSelector } from '../store/watchSelector';
import { advanceCursor } from './cursors';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import { findUploadableRecords } from './pendingRecords';
import { RecordListeners, type QueuedSnapshot } from './RecordListeners';
import { recordSyncResult } from './recordSyncResult';
import { setStatus, type SyncSession } from './SyncRun';
import { uploadBatch } from './uploadRecords';
import { Wakeup } from './Wakeup';

/** A listener slows down as its result grows, so more records than this go by queries instead. */
export const MAX_LIVE_RECORD_COUNT = 50;

async function mergeSnapshot(
  session: SyncSession,
  { collection, records, isCurrent }: QueuedSnapshot,
): Promise<void> {
  await mergeRemoteRecords(session, collection, records);
  if (isCurrent) {
    // The SDK reports this device's writes ahead of the listener's stream, so they prove nothing.
    const { deviceId } = session.getState().library;
    const syncedAt = records
      .filter(({ fields }) => fields.updatedByDeviceId !== deviceId)
      .reduce((latest, record) => Math.max(latest, record.syncedAt), 0);
    await advanceCursor(session, collection, syncedAt);
  }
}

/** Merges and uploads changes as they occur. Resolves once there are too many for the listeners. */
export async function syncLiveChanges(session: SyncSession): Promise<void> {
  const { cancellation } = session;
  const wakeup = new Wakeup();
  const listeners = new RecordListeners(session, () => wakeup.signal());
  const stopWatching = session.dispatch(
    watchSelector(selectStoredAggregates, () => wakeup.signal()),
  );
  cancellation.addCleanup(() => wakeup.signal());

  try {
    // The catch-up before this call counts as a transfer.
    let hasTransferred = true;
    while (listeners.receivedIds.size <= MAX_LIVE_RECORD_COUNT) {
      cancellation.throwIfCancelled();
      listeners.throwIfFailed();
      const uploads = findUploadableRecords(session, MAX_LIVE_RECORD_COUNT + 1);
      if (uploads.length > MAX_LIVE_RECORD_COUNT) {
        return;
      }
      const snapshot = listeners.snapshots.shift();
      if (snapshot) {
        await mergeSnapshot(session, snapshot);
        hasTransferred = true;
      } else if (!listeners.areCurrent()) {
        // Uploads wait too, so that a conflicting remote version is merged first.
        setStatus(session, { phase: 'syncing' });
        await wakeup.waitForSignal();
      } else if (uploads.length > 0) {
        setStatus(session, { phase: 'syncing' });
        await uploadBatch(session, uploads);
        hasTransferred = true;
      } else if (hasTransferred) {
        await recordSyncResult(session);
        hasTransferred = false;
      } else {
        setStatus(session, { phase: 'idle' });
        await wakeup.waitForSignal();
      }
    }
  } finally {
    stopWatching();
    listeners.close();
  }
}
