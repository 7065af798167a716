import type { CollectionName } from '../domain/records';
import { getMeta, writeMeta, type SyncRun } from './SyncRun';

/** `syncedAt` is a request's time, so a write can become visible after one with a later value. */
export const CURSOR_OVERLAP_MS = 2_000;

/** Returns the `syncedAt` after which `collection` must be queried. */
export function getQueryStart(run: SyncRun, collection: CollectionName): number {
  return Math.max(0, (getMeta(run).cursors[collection] ?? 0) - CURSOR_OVERLAP_MS);
}

/** Call it only after every record up to `syncedAt` is stored. */
export async function advanceCursor(
  run: SyncRun,
  collection: CollectionName,
  syncedAt: number,
): Promise<void> {
  const { cursors } = getMeta(run);
  if (syncedAt > (cursors[collection] ?? 0)) {
    await writeMeta(run, { cursors: { ...cursors, [collection]: syncedAt } });
  }
}

/** Starts the download again when local records were quarantined or skipped ones may now be readable. */
export async function resetOutdatedCursors(run: SyncRun): Promise<void> {
  const meta = getMeta(run);
  const { quarantineCount } = run.getState().library;
  const wasAppUpdated =
    meta.skippedByAppVersion !== null &&
    meta.skippedByAppVersion !== run.services.device.appVersion;
  if (meta.quarantineCount !== quarantineCount || wasAppUpdated) {
    await writeMeta(run, { cursors: {}, quarantineCount, skippedByAppVersion: null });
  }
}
