import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { ServerErrorReason } from '../../src/domain/serverContract';

const ERROR_CODE_BY_REASON: Record<ServerErrorReason, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  not_signed_in: 'unauthenticated',
  uid_mismatch: 'permission-denied',
  account_deleted: 'failed-precondition',
  token_refused: 'permission-denied',
  provider_not_configured: 'failed-precondition',
  provider_unavailable: 'unavailable',
  purchase_pending: 'failed-precondition',
  purchase_refunded: 'permission-denied',
};

/** `message` reaches the client and the logs, so it must not contain a token or a secret. */
export function createServerError(reason: ServerErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], message, { reason });
}
