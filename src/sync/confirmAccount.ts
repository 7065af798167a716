import { isEmptyAggregate } from '../domain/aggregate';
import type { SyncConnection } from '../services/SyncBackend';
import { EMPTY_ACCOUNT_STATE } from '../store/documents/syncMeta';
import { selectStoredAggregates } from '../store/library/librarySelectors';
import type { RootState } from '../store/types';
import { finishAccountDeletion } from './pendingDeletions';
import { isAcknowledged, resetAcknowledgements } from './rules/acknowledgements';
import { findRecords } from './rules/aggregateRecords';
import { rethrowAs, SyncError } from './SyncError';
import { getMeta, rewriteLibrary, writeMeta, type SyncRun } from './SyncRun';

/** Detects a reset `syncMeta` by the traces of an earlier sync. */
function wasOwnerLost(state: RootState, connection: SyncConnection): boolean {
  return (
    (state.library.quarantineCount > 0 && connection.getSessionUid() !== null) ||
    selectStoredAggregates(state).some(
      aggregate => findRecords(aggregate, isAcknowledged).length > 0,
    )
  );
}

/** Throws when the records on this device may belong to a platform account other than `accountId`. */
function assertOwner(run: SyncRun, connection: SyncConnection, accountId: string): void {
  const state = run.getState();
  const { ownerAccountId } = getMeta(run);
  const mayHaveOtherOwner =
    ownerAccountId === null ? wasOwnerLost(state, connection) : ownerAccountId !== accountId;
  if (mayHaveOtherOwner && !selectStoredAggregates(state).every(isEmptyAggregate)) {
    throw new SyncError('account_changed');
  }
}

async function signIn(
  run: SyncRun,
  connection: SyncConnection,
): Promise<{ uid: string; accountId: string }> {
  const { identity } = run.services;
  if (identity.requiresConsent && !run.request.isUserInitiated) {
    throw new SyncError('sign_in_required');
  }
  const identityToken = await identity.requestToken().catch(rethrowAs('identity_unavailable'));
  if (!identityToken) {
    throw new SyncError(identity.requiresConsent ? 'sign_in_required' : 'identity_unavailable');
  }
  const { provider, token, accountId } = identityToken;
  assertOwner(run, connection, accountId);
  run.cancellation.throwIfCancelled();
  const uid = await connection.signIn({ provider, token }).catch(rethrowAs('identity_unavailable'));
  if (uid !== getMeta(run).pendingDeletionUid) {
    return { uid, accountId };
  }
  // The identity gets a new uid once its old account is deleted.
  await finishAccountDeletion(run, connection);
  return signIn(run, connection);
}

/** Returns the uid to sync with, once the platform account is confirmed as the records' owner. */
export async function confirmAccount(run: SyncRun, connection: SyncConnection): Promise<string> {
  const { identity } = run.services;
  const meta = getMeta(run);
  const currentAccountId = await identity.getAccountId().catch(rethrowAs('identity_unavailable'));
  if (currentAccountId !== null) {
    assertOwner(run, connection, currentAccountId);
  } else if (!identity.requiresConsent) {
    throw new SyncError('identity_unavailable');
  }

  const sessionUid = connection.getSessionUid();
  if (sessionUid !== null && sessionUid === meta.uid && currentAccountId === meta.ownerAccountId) {
    return sessionUid;
  }

  const { uid, accountId } = await signIn(run, connection);
  if (uid !== meta.uid) {
    if (meta.uid !== null && accountId === meta.ownerAccountId) {
      throw new SyncError('account_deleted');
    }
    // The uid is stored last, so an interrupted reset runs again.
    await writeMeta(run, { ...EMPTY_ACCOUNT_STATE, ownerAccountId: accountId });
    await rewriteLibrary(run, resetAcknowledgements);
    await writeMeta(run, { uid });
  }
  return uid;
}
