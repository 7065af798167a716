import { getServerErrorReason, type ServerErrorReason } from '../domain/serverContract';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { watchSelector } from '../store/watchSelector';
import { getRetryDelay } from './retryDelay';
import { getMeta, writeMeta, type SyncSession } from './SyncRun';
import { Wakeup } from './Wakeup';

/** Sending the same receipt again would get the same refusal. */
const FINAL_REASONS: readonly (ServerErrorReason | null)[] = [
  'invalid_request',
  'token_refused',
  'purchase_refunded',
];

/** Sends the store's latest receipt, unless the server has answered it for this status and uid. */
async function reportPurchase(session: SyncSession): Promise<void> {
  const { status, purchase } = session.getState().documents.entitlement;
  const reportedPurchaseKey = `${status}/${purchase?.purchaseToken}`;
  if (!purchase || reportedPurchaseKey === getMeta(session).reportedPurchaseKey) {
    return;
  }
  try {
    await session.connection.verifyPurchase(purchase);
  } catch (error) {
    const reason = getServerErrorReason(error);
    if (!FINAL_REASONS.includes(reason)) {
      throw error;
    }
    session.dispatch(logDiagnostic(`sync/purchase_${reason}`));
  }
  await writeMeta(session, { reportedPurchaseKey });
}

/** Reports each change of the receipt until the session ends. A failure never stops the records' sync. */
export async function reportPurchases(session: SyncSession): Promise<void> {
  const { cancellation, dispatch } = session;
  const wakeup = new Wakeup();
  cancellation.addCleanup(
    dispatch(
      watchSelector(
        state => state.documents.entitlement,
        () => wakeup.signal(),
      ),
    ),
  );

  let failureCount = 0;
  while (!cancellation.isCancelled) {
    try {
      await reportPurchase(session);
      failureCount = 0;
      await wakeup.waitForSignal();
    } catch {
      await cancellation.delay(getRetryDelay(failureCount));
      failureCount += 1;
    }
  }
}
