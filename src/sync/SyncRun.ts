import type { StoredAggregate } from '../domain/aggregate';
import type { LibraryRecord } from '../domain/records';
import type { ActionContext } from '../domain/versioning';
import type { Services } from '../services/Services';
import type { RemoteAccount, SyncConnection } from '../services/SyncBackend';
import { updateDocument } from '../store/documents/documentThunks';
import type { SyncErrorCode, SyncMeta } from '../store/documents/syncMeta';
import { createAggregateGetter, selectStoredAggregates } from '../store/library/librarySelectors';
import { updateAggregates } from '../store/library/updateAggregates';
import { selectSyncMeta } from '../store/syncStatus/syncSelectors';
import { syncStatusChanged, type SyncRequest } from '../store/syncStatus/syncStatusSlice';
import type { AppDispatch, RootState } from '../store/types';
import { yieldToEventLoop } from '../store/yieldToEventLoop';
import type { Cancellation } from './Cancellation';
import { rethrowAs } from './SyncError';

/** A job that writes through the functions of this module, which refuse once it is cancelled. */
export interface StoreJob {
  dispatch: AppDispatch;
  getState: () => RootState;
  cancellation: Cancellation;
}

/** One attempt to sync, from the identity check until a failure or a restart. */
export interface SyncRun extends StoreJob {
  services: Services;
  request: SyncRequest;
}

/** A run whose account is confirmed. */
export interface SyncSession extends SyncRun {
  connection: SyncConnection;
  account: RemoteAccount;
  /** The server's time when it was last fetched. */
  serverTime: number;
  /** Record versions that this session does not upload again, with the cause. */
  refusals: Map<LibraryRecord, SyncErrorCode>;
}

/** Aggregates rewritten between two yields to the UI. */
const REWRITE_CHUNK_SIZE = 20;

export function getMeta(job: StoreJob): SyncMeta {
  return selectSyncMeta(job.getState());
}

export function setStatus(job: StoreJob, status: Parameters<typeof syncStatusChanged>[0]): void {
  job.cancellation.throwIfCancelled();
  job.dispatch(syncStatusChanged(status));
}

export function writeMeta(job: StoreJob, update: Partial<SyncMeta>): Promise<void> {
  const thunk = updateDocument('syncMeta', () => {
    job.cancellation.throwIfCancelled();
    return update;
  });
  return job.dispatch(thunk).catch(rethrowAs('storage_failed'));
}

export function writeAggregates(
  job: StoreJob,
  buildAggregates: Parameters<typeof updateAggregates>[0],
): Promise<void> {
  const thunk = updateAggregates((context, state) => {
    job.cancellation.throwIfCancelled();
    return buildAggregates(context, state);
  });
  return job.dispatch(thunk).catch(rethrowAs('storage_failed'));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Applies `rewrite` to every aggregate, in chunks. It returns its argument to change nothing. */
export async function rewriteLibrary(
  job: StoreJob,
  rewrite: (aggregate: StoredAggregate, context: ActionContext) => StoredAggregate,
): Promise<void> {
  const cuttingIds = selectStoredAggregates(job.getState()).map(({ id }) => id);
  for (const [index, chunk] of splitIntoChunks(cuttingIds, REWRITE_CHUNK_SIZE).entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    await writeAggregates(job, (context, state) =>
      chunk.map(createAggregateGetter(state)).flatMap(aggregate => {
        const rewritten = rewrite(aggregate, context);
        return rewritten === aggregate ? [] : [rewritten];
      }),
    );
  }
}
