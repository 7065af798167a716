import { applyRecordSet, getCuttingId, mergeRecordSets } from '../domain/aggregate';
import { createRecordFinder } from '../domain/changes';
import { PORTABLE_SCHEMAS, toLocalRecord } from '../domain/portableRecords';
import type { CollectionName, LibraryRecord } from '../domain/records';
import type { RemoteRecord } from '../services/SyncBackend';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { createAggregateGetter } from '../store/library/librarySelectors';
import { yieldToEventLoop } from '../store/yieldToEventLoop';
import { createAcknowledgedFields } from './rules/acknowledgements';
import { mergeRecord } from './rules/mergeRecord';
import { restoreChildRecords } from './rules/restoreChildRecords';
import { getMeta, splitIntoChunks, writeAggregates, writeMeta, type SyncRun } from './SyncRun';

/** Records validated and stored between two yields to the UI. */
const MERGE_CHUNK_SIZE = 50;

/** Returns null when the record is invalid. */
export function parseRemoteRecord(
  collection: CollectionName,
  { id, fields, syncedAt }: RemoteRecord,
): LibraryRecord | null {
  const { data } = PORTABLE_SCHEMAS[collection].safeParse(fields);
  return data?.id === id
    ? toLocalRecord(collection, data, createAcknowledgedFields(syncedAt), 'synced')
    : null;
}

export function storeRemoteRecords(
  run: SyncRun,
  collection: CollectionName,
  remoteRecords: readonly LibraryRecord[],
): Promise<void> {
  return writeAggregates(run, (context, state) => {
    const getAggregate = createAggregateGetter(state);
    const findStoredRecord = createRecordFinder(getAggregate);
    const changedRecords = remoteRecords.flatMap(remote => {
      const local = findStoredRecord(collection, remote);
      const { events } = getAggregate(getCuttingId(remote));
      const merged = local ? mergeRecord(local, remote, events, context) : remote;
      return merged === local ? [] : [merged];
    });
    const restoredSets =
      collection === 'cuttings'
        ? changedRecords.map(cutting =>
            restoreChildRecords(getAggregate(cutting.id), cutting, context),
          )
        : [];
    return applyRecordSet(
      mergeRecordSets([{ [collection]: changedRecords }, ...restoredSets]),
      getAggregate,
    );
  });
}

async function reportInvalidRecord(run: SyncRun): Promise<void> {
  if (getMeta(run).skippedByAppVersion === null) {
    await writeMeta(run, { skippedByAppVersion: run.services.device.appVersion });
    run.dispatch(logDiagnostic('sync/record_unreadable'));
  }
}

/** Validates and stores `records` in chunks. An invalid record is skipped and reported. */
export async function mergeRemoteRecords(
  run: SyncRun,
  collection: CollectionName,
  records: readonly RemoteRecord[],
): Promise<void> {
  for (const [index, chunk] of splitIntoChunks(records, MERGE_CHUNK_SIZE).entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    const validRecords = chunk.flatMap(record => parseRemoteRecord(collection, record) ?? []);
    if (validRecords.length < chunk.length) {
      await reportInvalidRecord(run);
    }
    await storeRemoteRecords(run, collection, validRecords);
  }
}
