import { SyncError } from './SyncError';
import { getMeta, writeMeta, type SyncSession } from './SyncRun';

/** Caches the server's unlock as it changes. Rejects when the account is deleted or a listener fails. */
export function watchAccount(session: SyncSession): Promise<never> {
  const { account, cancellation } = session;
  return new Promise((_resolve, reject) => {
    cancellation.addCleanup(
      account.subscribeToExistence({
        next(doesExist) {
          if (!doesExist) {
            reject(new SyncError('account_deleted'));
          }
        },
        error: reject,
      }),
    );

    let latestUnlock = getMeta(session).isUnlockedByServer;
    cancellation.addCleanup(
      account.subscribeToUnlock({
        next(isUnlockedByServer) {
          if (isUnlockedByServer !== latestUnlock) {
            latestUnlock = isUnlockedByServer;
            writeMeta(session, { isUnlockedByServer }).catch(reject);
          }
        },
        error: reject,
      }),
    );
  });
}
