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

const CONNECTION_ERROR_CODES: readonly (SyncErrorCode | null)[] = [
  'offline',
  'server_unreachable',
  'identity_unavailable',
  'sign_in_required',
  'account_changed',
];

/** Such an error is void once a run has connected, or has found that it need not. */
export function isConnectionError(code: SyncErrorCode | null): boolean {
  return CONNECTION_ERROR_CODES.includes(code);
}
