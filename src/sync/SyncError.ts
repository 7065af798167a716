import type { SyncErrorCode } from '../store/documents/syncMeta';

/** Ends a run with a cause that Settings can explain. */
export class SyncError extends Error {
  constructor(readonly code: SyncErrorCode) {
    super(`Sync stopped with code "${code}"`);
  }
}

/** Returns a rejection handler that replaces the error with a `SyncError`. */
export function rethrowAs(code: SyncErrorCode): () => never {
  return () => {
    throw new SyncError(code);
  };
}
