import type { SyncBackend } from '../services/SyncBackend';

/** Defers `loadBackend`, and with it the evaluation of the Firebase SDK, until the first connection. */
export function createLazyBackend(loadBackend: () => Promise<SyncBackend>): SyncBackend {
  let backend: Promise<SyncBackend> | undefined;
  return {
    async connect() {
      backend ??= loadBackend();
      return (await backend).connect();
    },
  };
}
