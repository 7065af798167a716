import type { CollectionName } from '../domain/records';
import type { RemoteSnapshot } from '../services/SyncBackend';
import { combineUnsubscribes, type Unsubscribe } from '../services/Unsubscribe';
import { DOWNLOAD_ORDER } from './catchUp';
import { getQueryStart } from './cursors';
import type { SyncSession } from './SyncRun';

/** The SDK never fails a listener that has lost the server, and may wait a minute to reconnect. */
export const LISTENER_TIMEOUT_MS = 15_000;

export interface QueuedSnapshot extends RemoteSnapshot {
  collection: CollectionName;
}

/** Listens to every collection from its cursor, and queues the snapshots. */
export class RecordListeners {
  readonly snapshots: QueuedSnapshot[] = [];
  readonly receivedIds = new Set<string>();
  private readonly errors: unknown[] = [];
  private readonly staleCollections = new Set<CollectionName>(DOWNLOAD_ORDER);
  private timer: ReturnType<typeof setTimeout> | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    session: SyncSession,
    private readonly onChange: () => void,
  ) {
    this.updateTimer();
    this.unsubscribe = combineUnsubscribes(
      DOWNLOAD_ORDER.map(collection =>
        session.account.subscribeToRecords(collection, getQueryStart(session, collection), {
          next: snapshot => this.addSnapshot({ ...snapshot, collection }),
          error: error => this.addError(error),
        }),
      ),
    );
  }

  /** True while the server confirms every listener's result. */
  areCurrent(): boolean {
    return this.staleCollections.size === 0;
  }

  throwIfFailed(): void {
    if (this.errors.length > 0) {
      throw this.errors[0];
    }
  }

  close(): void {
    this.unsubscribe();
    this.staleCollections.clear();
    this.updateTimer();
  }

  private addSnapshot(snapshot: QueuedSnapshot): void {
    if (snapshot.isCurrent) {
      this.staleCollections.delete(snapshot.collection);
    } else {
      this.staleCollections.add(snapshot.collection);
    }
    this.updateTimer();
    if (snapshot.records.length > 0) {
      snapshot.records.forEach(({ id }) => this.receivedIds.add(id));
      this.snapshots.push(snapshot);
    }
    this.onChange();
  }

  private addError(error: unknown): void {
    this.errors.push(error);
    this.onChange();
  }

  /** The timer runs for as long as any listener is stale. */
  private updateTimer(): void {
    if (!this.areCurrent()) {
      this.timer ??= setTimeout(
        () => this.addError(new Error(`A listener was stale for ${LISTENER_TIMEOUT_MS} ms`)),
        LISTENER_TIMEOUT_MS,
      );
    } else if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }
}
