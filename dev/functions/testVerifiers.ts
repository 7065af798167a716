import { createServerError } from '../../functions/src/createServerError';
import type { VerifiedPurchase, Verifiers } from '../../functions/src/verifiers/Verifiers';

async function verifyTestLogin(token: string): Promise<string> {
  const [, name] = /^test-login:(.+)$/.exec(token) ?? [];
  if (name === undefined) {
    throw createServerError('token_refused', 'token must have the form "test-login:<name>"');
  }
  return name;
}

async function verifyTestPurchase(purchaseToken: string): Promise<VerifiedPurchase> {
  const [, purchaseId, refundSuffix] =
    /^test-purchase:([^:]+)(:refunded)?$/.exec(purchaseToken) ?? [];
  if (purchaseId === undefined) {
    throw createServerError(
      'token_refused',
      'purchaseToken must have the form "test-purchase:<id>" or "test-purchase:<id>:refunded"',
    );
  }
  const isRefunded = refundSuffix !== undefined;
  // A store signs the refund after the purchase.
  return { purchaseId, isRefunded, statusAt: isRefunded ? 2 : 1 };
}

export const testVerifiers: Verifiers = {
  identity: { icloud: verifyTestLogin, google: verifyTestLogin },
  purchase: { app_store: verifyTestPurchase, play_store: verifyTestPurchase },
};
