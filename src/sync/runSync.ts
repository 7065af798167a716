import type { SyncBackend, SyncConnection } from '../services/SyncBackend';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { selectIsDeletionPending, selectIsSyncEnabled } from '../store/syncStatus/syncSelectors';
import { catchUp } from './catchUp';
import { confirmAccount } from './confirmAccount';
import { resetOutdatedCursors } from './cursors';
import { finishAccountDeletion, finishMirrorDeletion } from './pendingDeletions';
import { findUploadableRecords } from './pendingRecords';
import { reportPurchases } from './reportPurchases';
import { isConnectionError, SyncError } from './SyncError';
import { MAX_LIVE_RECORD_COUNT, syncLiveChanges } from './syncLiveChanges';
import { getMeta, setStatus, writeMeta, type SyncRun, type SyncSession } from './SyncRun';
import { uploadAllRecords } from './uploadRecords';
import { watchAccount } from './watchAccount';

/** Every upload follows a download, so a stale device learns of deletions before it sends anything. */
async function syncRecords(session: SyncSession): Promise<void> {
  while (!session.cancellation.isCancelled) {
    await catchUp(session);
    if (findUploadableRecords(session, MAX_LIVE_RECORD_COUNT + 1).length > MAX_LIVE_RECORD_COUNT) {
      await uploadAllRecords(session);
    } else {
      await syncLiveChanges(session);
    }
  }
}

/** Sync does not depend on the anonymous session, so a failure is only logged. */
async function signInOnFirstLaunch(run: SyncRun, connection: SyncConnection): Promise<void> {
  if (!getMeta(run).hasSignedInAnonymously) {
    try {
      await connection.signInAnonymously();
      await writeMeta(run, { hasSignedInAnonymously: true });
    } catch {
      run.cancellation.throwIfCancelled();
      run.dispatch(logDiagnostic('sync/anonymous_sign_in_failed'));
    }
  }
}

/** Resolves when sync is off and has nothing left to do. Otherwise it runs until it fails or is cancelled. */
export async function runSync(run: SyncRun, backend: SyncBackend): Promise<void> {
  const isEnabled = selectIsSyncEnabled(run.getState(), run.services.identity);
  const needsServer = isEnabled || selectIsDeletionPending(run.getState());
  if (!run.services.connectivity.isOnline()) {
    if (needsServer) {
      throw new SyncError('offline');
    }
    return;
  }
  if (!needsServer && getMeta(run).hasSignedInAnonymously) {
    return;
  }

  setStatus(run, { phase: 'connecting' });
  const connection = await backend.connect();
  run.cancellation.addCleanup(() => connection.close());
  await finishAccountDeletion(run, connection);
  await finishMirrorDeletion(run);
  await signInOnFirstLaunch(run, connection);
  if (!isEnabled) {
    return;
  }

  const account = connection.getAccount(await confirmAccount(run, connection));
  const session: SyncSession = { ...run, connection, account, serverTime: 0, refusals: new Map() };
  if (!(await account.checkExistence())) {
    throw new SyncError('account_deleted');
  }
  await resetOutdatedCursors(run);
  if (isConnectionError(getMeta(run).lastError)) {
    await writeMeta(run, { lastError: null });
  }
  setStatus(run, { isActive: true, decision: null });
  await Promise.all([syncRecords(session), watchAccount(session), reportPurchases(session)]);
}
