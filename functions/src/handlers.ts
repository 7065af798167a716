import type { CallableRequest } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod/v3';
import { UNLOCK_PRODUCT_ID } from '../../src/domain/product';
import {
  deleteAccountRequestSchema,
  exchangeIdentityTokenRequestSchema,
  verifyPurchaseRequestSchema,
  type DeleteAccountResponse,
  type ExchangeIdentityTokenResponse,
  type VerifyPurchaseResponse,
} from '../../src/domain/serverContract';
import { deleteAccountData } from './accounts/deleteAccountData';
import { deleteAuthUser } from './accounts/deleteAuthUser';
import { findOrCreateAccount } from './accounts/findOrCreateAccount';
import type { AdminServices } from './AdminServices';
import { createServerError } from './createServerError';
import { recordPurchase } from './purchases/recordPurchase';
import type { Verifiers } from './verifiers/Verifiers';

type Request = CallableRequest<unknown>;

/** Needs no Firebase session: the platform token is the credential. */
export async function handleExchangeIdentityToken(
  services: AdminServices,
  verifiers: Verifiers,
  request: Request,
): Promise<ExchangeIdentityTokenResponse> {
  const { provider, token } = parseRequest(exchangeIdentityTokenRequestSchema, request);
  const verifyIdentity = requireVerifier(verifiers.identity[provider], provider);

  const uid = await findOrCreateAccount(services, provider, await verifyIdentity(token));
  const customToken = await services.auth.createCustomToken(uid);

  // The rules let an anonymous user store nothing, so deleting it loses nothing.
  if (request.auth?.token.firebase.sign_in_provider === 'anonymous') {
    await deleteAuthUser(services.auth, request.auth.uid).catch((error: unknown) =>
      warn('Failed to delete the anonymous caller', error),
    );
  }
  return { uid, customToken };
}

export async function handleVerifyPurchase(
  services: AdminServices,
  verifiers: Verifiers,
  request: Request,
): Promise<VerifyPurchaseResponse> {
  const purchase = parseRequest(verifyPurchaseRequestSchema, request);
  if (request.auth?.token.firebase.sign_in_provider !== 'custom') {
    throw createServerError('not_signed_in', 'verifyPurchase requires a sync account');
  }
  if (purchase.productId !== UNLOCK_PRODUCT_ID) {
    throw createServerError('token_refused', `productId must be "${UNLOCK_PRODUCT_ID}"`);
  }
  const verifyReceipt = requireVerifier(verifiers.purchase[purchase.store], purchase.store);

  const verified = await verifyReceipt(purchase.purchaseToken);
  return recordPurchase(services.firestore, request.auth.uid, purchase, verified);
}

export async function handleDeleteAccount(
  services: AdminServices,
  request: Request,
): Promise<DeleteAccountResponse> {
  const { uid } = parseRequest(deleteAccountRequestSchema, request);
  if (!request.auth) {
    throw createServerError('not_signed_in', 'deleteAccount requires a signed-in caller');
  }
  if (request.auth.uid !== uid) {
    throw createServerError('uid_mismatch', 'uid must be the uid of the caller');
  }
  await deleteAccountData(services, uid);
  return { deletedUid: uid };
}

function parseRequest<Data>(schema: z.ZodType<Data>, request: Request): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, code }) => `${['data', ...path].join('.')} (${code})`,
    );
    throw createServerError('invalid_request', `Invalid request: ${problems.join(', ')}`);
  }
  return result.data;
}

function requireVerifier<Verifier>(verifier: Verifier | null, provider: string): Verifier {
  if (verifier === null) {
    throw createServerError('provider_not_configured', `Provider "${provider}" is not configured`);
  }
  return verifier;
}
