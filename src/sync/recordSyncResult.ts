import { createRecordFinder } from '../domain/changes';
import { COLLECTION_NAMES } from '../domain/records';
import type { SyncErrorCode } from '../store/documents/syncMeta';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { createAggregateGetter } from '../store/library/librarySelectors';
import { getMeta, writeMeta, type SyncSession } from './SyncRun';

/** Forgets the refusals of versions that have since been replaced. */
function pruneRefusals({ getState, refusals }: SyncSession): void {
  const findStoredRecord = createRecordFinder(createAggregateGetter(getState()));
  for (const record of refusals.keys()) {
    if (!COLLECTION_NAMES.some(collection => findStoredRecord(collection, record) === record)) {
      refusals.delete(record);
    }
  }
}

function findRecordError(session: SyncSession): SyncErrorCode | null {
  const codes = new Set(session.refusals.values());
  if (codes.size > 0) {
    return codes.has('clock_ahead') ? 'clock_ahead' : 'record_refused';
  }
  return getMeta(session).skippedByAppVersion === null ? null : 'record_unreadable';
}

/** Stores the time of a completed transfer, and the error of any record that it left out. */
export async function recordSyncResult(session: SyncSession): Promise<void> {
  pruneRefusals(session);
  const lastError = findRecordError(session);
  if (session.refusals.size > 0 && lastError !== getMeta(session).lastError) {
    session.dispatch(logDiagnostic(`sync/${lastError}`));
  }
  await writeMeta(session, { lastError, lastSyncAt: session.services.clock.getNow() });
}
