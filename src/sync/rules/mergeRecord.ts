import { isLive, type CuttingEvent, type LibraryRecord } from '../../domain/records';
import { isNewerVersion, stampRecord, type ActionContext } from '../../domain/versioning';
import { isAcknowledged } from './acknowledgements';
import { TOMBSTONE_RETENTION_MS } from './removeRecords';
import { repairDerivedFields } from './repairDerivedFields';

function wasRestoredAfterDeletion(local: LibraryRecord, remote: LibraryRecord): boolean {
  return (
    isLive(local) &&
    local.restoredAt !== null &&
    remote.deletedAt !== null &&
    remote.deletedAt <= local.restoredAt
  );
}

/** The server accepts an older version once it has purged the tombstone that `local` still is. */
function wasRecreatedAfterPurge(local: LibraryRecord, remote: LibraryRecord): boolean {
  const uploadIntervalMs = (remote.acknowledgedAt ?? 0) - (local.acknowledgedAt ?? Infinity);
  return !local.isDirty && uploadIntervalMs >= TOMBSTONE_RETENTION_MS;
}

function isConflict(local: LibraryRecord, remote: LibraryRecord): boolean {
  return (
    local.isDirty &&
    isAcknowledged(local) &&
    isLive(local) &&
    isLive(remote) &&
    local.updatedByDeviceId !== remote.updatedByDeviceId
  );
}

/**
 * Returns the version to keep, which is `local` itself when nothing changes. `remote` carries its
 * upload time as `acknowledgedAt`. The result is dirty only if `local` was, so merges cannot loop.
 */
export function mergeRecord(
  local: LibraryRecord,
  remote: LibraryRecord,
  events: readonly CuttingEvent[],
  context: ActionContext,
): LibraryRecord {
  const isLocalNewer = isNewerVersion(local, remote) && !wasRecreatedAfterPurge(local, remote);
  const isSameVersion = !isNewerVersion(local, remote) && !isNewerVersion(remote, local);
  if (isSameVersion && !local.isDirty) {
    return local;
  }
  if (!isLocalNewer && wasRestoredAfterDeletion(local, remote)) {
    return stampRecord(local, remote, context);
  }

  const adopted = 'syncState' in local ? { ...remote, syncState: local.syncState } : remote;
  const [winner, loser] = isLocalNewer ? [local, adopted] : [adopted, local];
  const repaired = isConflict(local, remote) && repairDerivedFields(winner, loser, events);
  // The smallest step in time keeps the repair from outranking a later edit.
  return repaired ? stampRecord(repaired, winner, { ...context, now: winner.updatedAt }) : winner;
}
