import type { LibraryRecord } from '../domain/records';
import { MAX_CLOCK_LEAD_MS } from '../domain/serverContract';
import { isNewerVersion, stampRecord, type ActionContext } from '../domain/versioning';
import { parseRemoteRecord, storeRemoteRecords } from './mergeRemoteRecords';
import type { CollectionRecord } from './rules/aggregateRecords';
import type { SyncSession } from './SyncRun';
import { updateStoredRecords } from './updateStoredRecords';

function restampRecord(
  record: LibraryRecord,
  remote: LibraryRecord | null,
  context: ActionContext,
): LibraryRecord {
  const deletedAt = record.deletedAt === null ? null : Math.min(record.deletedAt, context.now);
  return stampRecord({ ...record, deletedAt }, remote ?? undefined, context);
}

/** The rules give no reason for a refusal, so the server's version and time are compared here. */
export async function resolveRefusal(
  session: SyncSession,
  { collection, record }: CollectionRecord,
): Promise<void> {
  const latestValidTime = session.serverTime + MAX_CLOCK_LEAD_MS;
  const isFutureDated = record.updatedAt > latestValidTime;
  if (isFutureDated && session.services.clock.getNow() > latestValidTime) {
    session.refusals.set(record, 'clock_ahead');
    return;
  }

  const fetched = await session.account.fetchRecord(collection, record.id);
  const remote = fetched && parseRemoteRecord(collection, fetched);
  if (remote && !isNewerVersion(record, remote)) {
    await storeRemoteRecords(session, collection, [remote]);
  } else if (isFutureDated) {
    await updateStoredRecords(session, [{ collection, record }], (stored, _earlier, context) =>
      restampRecord(stored, remote, context),
    );
  }
  // If either step replaced the record, the entry matches nothing and is pruned.
  session.refusals.set(record, 'record_refused');
}
