import pMap from 'p-map';
import { toPortableRecord, type PortableRecord } from '../domain/portableRecords';
import { isNewerVersion } from '../domain/versioning';
import { findUploadableRecords, selectPendingCount } from './pendingRecords';
import { refreshServerTime } from './refreshServerTime';
import { resolveRefusal } from './resolveRefusal';
import { createAcknowledgedFields } from './rules/acknowledgements';
import type { CollectionRecord } from './rules/aggregateRecords';
import { setStatus, type SyncSession } from './SyncRun';
import { updateStoredRecords } from './updateStoredRecords';

/** One refused document would fail a whole Firestore batch, so records are sent singly. */
const UPLOAD_CONCURRENCY = 20;

/** Records acknowledged in one local write. */
const UPLOAD_BATCH_SIZE = 300;

function acknowledgeRecords(session: SyncSession, records: CollectionRecord[]): Promise<void> {
  return updateStoredRecords(session, records, (stored, uploaded) => ({
    ...stored,
    ...createAcknowledgedFields(session.serverTime),
    // The user may have edited the record during its upload.
    isDirty: stored.isDirty && isNewerVersion(stored, uploaded),
  }));
}

export async function uploadBatch(
  session: SyncSession,
  records: readonly CollectionRecord[],
): Promise<void> {
  const options = { concurrency: UPLOAD_CONCURRENCY };
  const results = await pMap(
    records,
    ({ collection, record }) => {
      session.cancellation.throwIfCancelled();
      return session.account.uploadRecord(collection, toPortableRecord(record) as PortableRecord);
    },
    options,
  );
  await acknowledgeRecords(
    session,
    records.filter((_record, index) => results[index] === 'stored'),
  );

  const refusedRecords = records.filter((_record, index) => results[index] === 'refused');
  if (refusedRecords.length > 0) {
    await refreshServerTime(session);
    await pMap(refusedRecords, record => resolveRefusal(session, record), options);
  }
}

/** Uploads until no record is uploadable, and reports the progress. */
export async function uploadAllRecords(session: SyncSession): Promise<void> {
  let completedCount = 0;
  let batch = findUploadableRecords(session, UPLOAD_BATCH_SIZE);
  while (batch.length > 0) {
    const totalCount = completedCount + selectPendingCount(session.getState());
    setStatus(session, { progress: { direction: 'upload', completedCount, totalCount } });
    await uploadBatch(session, batch);
    completedCount += batch.length;
    batch = findUploadableRecords(session, UPLOAD_BATCH_SIZE);
  }
  setStatus(session, { progress: null });
}
