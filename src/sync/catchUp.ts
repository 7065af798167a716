import { COLLECTION_NAMES, type CollectionName } from '../domain/records';
import { advanceCursor, CURSOR_OVERLAP_MS, getQueryStart } from './cursors';
import { dropMissingRecords } from './dropMissingRecords';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import { refreshServerTime } from './refreshServerTime';
import { TOMBSTONE_RETENTION_MS } from './rules/removeRecords';
import { getMeta, setStatus, writeMeta, type SyncSession } from './SyncRun';

/** The most records that a catch-up leaves in the cursors' overlap, for the next query to repeat. */
const MAX_OVERLAP_RECORD_COUNT = 25;

/** `fetchServerTime` rounds down to a second. */
const SERVER_TIME_PRECISION_MS = 1_000;

/** Home fills first. */
const FIRST_DOWNLOAD_ORDER = ['cuttings', 'reminders', 'photos', 'events'] as const;
/** Resolving a conflict over a cutting or a reminder needs the other device's events. */
export const DOWNLOAD_ORDER = ['events', 'cuttings', 'reminders', 'photos'] as const;

async function countRemoteRecords({ account }: SyncSession): Promise<number> {
  const counts = await Promise.all(COLLECTION_NAMES.map(name => account.countRecords(name)));
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Downloads what is past the cursors, or everything. Returns the `syncedAt` of each record by id. */
async function downloadRecords(
  session: SyncSession,
  isReconciling: boolean,
): Promise<Map<string, number>> {
  const isFirstDownload = getMeta(session).caughtUpAt === null;
  const totalCount = isFirstDownload || isReconciling ? await countRemoteRecords(session) : 0;
  const syncedAtById = new Map<string, number>();

  function downloadCollection(collection: CollectionName): Promise<void> {
    const since = isReconciling ? 0 : getQueryStart(session, collection);
    return session.account.fetchRecordPages(collection, since, async records => {
      await mergeRemoteRecords(session, collection, records);
      await advanceCursor(session, collection, records.at(-1)?.syncedAt ?? 0);
      records.forEach(({ id, syncedAt }) => syncedAtById.set(id, syncedAt));
      if (totalCount > 0) {
        const completedCount = Math.min(syncedAtById.size, totalCount);
        setStatus(session, { progress: { direction: 'download', completedCount, totalCount } });
      }
    });
  }

  for (const collection of isFirstDownload ? FIRST_DOWNLOAD_ORDER : DOWNLOAD_ORDER) {
    await downloadCollection(collection);
  }
  setStatus(session, { progress: null });
  return syncedAtById;
}

/**
 * Downloads everything that the server held when the call began, and moves the cursors to that
 * time. After 30 days without a download, tombstones may be gone, so it compares the whole library.
 */
export async function catchUp(session: SyncSession): Promise<void> {
  setStatus(session, { phase: 'syncing' });
  await refreshServerTime(session);
  const { serverTime } = session;
  const { caughtUpAt, firstDownloadAt } = getMeta(session);
  if (firstDownloadAt === null) {
    await writeMeta(session, { firstDownloadAt: serverTime });
  }
  const libraryAgeMs = serverTime - (caughtUpAt ?? firstDownloadAt ?? serverTime);
  const isReconciling = libraryAgeMs >= TOMBSTONE_RETENTION_MS;

  const syncedAtById = await downloadRecords(session, isReconciling);
  if (isReconciling) {
    await dropMissingRecords(session, new Set(syncedAtById.keys()));
  }
  await writeMeta(session, {
    caughtUpAt: serverTime,
    cursors: Object.fromEntries(COLLECTION_NAMES.map(name => [name, serverTime])),
  });

  // After a burst of uploads, a later pass moves the cursors beyond it.
  const overlapStart = serverTime - CURSOR_OVERLAP_MS;
  const overlap = [...syncedAtById.values()].filter(syncedAt => syncedAt > overlapStart);
  if (overlap.length > MAX_OVERLAP_RECORD_COUNT) {
    await session.cancellation.delay(CURSOR_OVERLAP_MS + SERVER_TIME_PRECISION_MS);
    await catchUp(session);
  }
}
