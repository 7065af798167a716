import type { Services } from '../services/Services';
import type { SyncBackend } from '../services/SyncBackend';
import { documentsChanged } from '../store/documents/documentsSlice';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { EMPTY_ACCOUNT_STATE, type SyncErrorCode } from '../store/documents/syncMeta';
import { syncStatusChanged, type SyncRequest } from '../store/syncStatus/syncStatusSlice';
import type { AppDispatch, RootState } from '../store/types';
import { Cancellation } from './Cancellation';
import { getRetryDelay } from './retryDelay';
import { runSync } from './runSync';
import { isConnectionError, SyncError } from './SyncError';
import { getMeta, writeMeta, type SyncRun } from './SyncRun';

/** The other errors end when the user or the platform acts, which restarts the engine. */
const RETRIED_ERROR_CODES: readonly SyncErrorCode[] = [
  'server_unreachable',
  'identity_unavailable',
  'storage_failed',
];

/** Keeps at most one run alive, reports its failure, and retries with backoff. */
export class SyncEngine {
  private cancellation = new Cancellation();
  /** Failures since the last completed transfer, whose time is `lastSyncAtFailure`. */
  private failureCount = 0;
  private lastSyncAtFailure: number | null = null;

  constructor(
    private readonly dispatch: AppDispatch,
    private readonly getState: () => RootState,
    private readonly services: Services,
    private readonly backend: SyncBackend,
  ) {}

  stop(): void {
    this.cancellation.cancel();
    this.dispatch(syncStatusChanged({ phase: 'stopped', isActive: false, progress: null }));
  }

  restart(request: SyncRequest = {}): void {
    const run = this.replaceRun(request);
    runSync(run, this.backend).then(
      () => this.finishRun(run, null),
      (error: unknown) =>
        this.finishRun(run, error instanceof SyncError ? error.code : 'server_unreachable'),
    );
  }

  private replaceRun(request: SyncRequest): SyncRun {
    this.stop();
    this.cancellation = new Cancellation();
    const { dispatch, getState, services, cancellation } = this;
    return { dispatch, getState, services, cancellation, request };
  }

  private async finishRun(run: SyncRun, code: SyncErrorCode | null): Promise<void> {
    if (run.cancellation.isCancelled) {
      return;
    }
    const { lastError, lastSyncAt } = getMeta(run);
    if (lastSyncAt !== this.lastSyncAtFailure) {
      this.lastSyncAtFailure = lastSyncAt;
      this.failureCount = 0;
    }
    // A new run closes the connection, and a restart cancels its write and its timer.
    const nextRun = this.replaceRun({});
    if (code !== null || isConnectionError(lastError)) {
      await this.storeError(nextRun, code);
    }
    if (nextRun.cancellation.isCancelled) {
      return;
    }
    if (code === 'account_changed' || code === 'records_missing') {
      this.dispatch(syncStatusChanged({ decision: code }));
    } else if (code !== null && RETRIED_ERROR_CODES.includes(code)) {
      const timer = setTimeout(() => this.restart(), getRetryDelay(this.failureCount));
      nextRun.cancellation.addCleanup(() => clearTimeout(timer));
      this.failureCount += 1;
    }
  }

  private async storeError(run: SyncRun, lastError: SyncErrorCode | null): Promise<void> {
    if (lastError === getMeta(run).lastError && lastError !== 'account_deleted') {
      return;
    }
    if (lastError !== null && lastError !== 'offline') {
      this.dispatch(logDiagnostic(`sync/${lastError}`));
    }
    const update =
      lastError === 'account_deleted'
        ? { ...EMPTY_ACCOUNT_STATE, enabled: false, lastError }
        : { lastError };
    await writeMeta(run, update).catch(() => {
      // A full disk must not hide the error.
      if (!run.cancellation.isCancelled) {
        this.dispatch(documentsChanged({ syncMeta: { ...getMeta(run), lastError } }));
      }
    });
  }
}
