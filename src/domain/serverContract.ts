import { z } from 'zod/v3';
import { instantSchema } from './records';

export const CALLABLE_NAMES = ['exchangeIdentityToken', 'verifyPurchase', 'deleteAccount'] as const;
export type CallableName = (typeof CALLABLE_NAMES)[number];

export const FUNCTIONS_REGION = 'us-central1';

/** A StoreKit transaction, the longest token, has about 6,000 characters. */
export const MAX_TOKEN_LENGTH = 16_384;

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);
const uidSchema = z.string().min(1).max(128);
const productIdSchema = z.string().min(1).max(128);

/** The server-written document at `getEntitlementPath`. It is absent until a purchase is verified. */
export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: productIdSchema,
  purchaseToken: tokenSchema.nullable(),
  verifiedAt: instantSchema,
});

export const exchangeIdentityTokenRequestSchema = z.object({
  provider: z.enum(['icloud', 'google']),
  token: tokenSchema,
});
export const exchangeIdentityTokenResponseSchema = z.object({
  uid: uidSchema,
  customToken: z.string().min(1),
});

/** A `Purchase` from `Billing`, whether it is owned or refunded. */
export const verifyPurchaseRequestSchema = z.object({
  store: z.enum(['app_store', 'play_store']),
  productId: productIdSchema,
  purchaseToken: tokenSchema,
});
/** The caller's entitlement after the call. Another purchase can keep it unlocked after a refund. */
export const verifyPurchaseResponseSchema = entitlementSchema;

/** `uid` must be the caller's, so a deletion queued offline cannot run under another account. */
export const deleteAccountRequestSchema = z.object({ uid: uidSchema });
export const deleteAccountResponseSchema = z.object({ deletedUid: uidSchema });

export type Entitlement = z.infer<typeof entitlementSchema>;
export type ExchangeIdentityTokenRequest = z.infer<typeof exchangeIdentityTokenRequestSchema>;
export type ExchangeIdentityTokenResponse = z.infer<typeof exchangeIdentityTokenResponseSchema>;
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
export type DeleteAccountResponse = z.infer<typeof deleteAccountResponseSchema>;

export const SERVER_ERROR_REASONS = [
  /** The request does not match its schema. */
  'invalid_request',
  /** The caller is signed out, or is anonymous where a sync account is required. */
  'not_signed_in',
  /** The request's `uid` is not the caller's. */
  'uid_mismatch',
  /** The caller's `users/{uid}` document no longer exists. */
  'account_deleted',
  /** The token is expired, forged, or issued for another app or product. */
  'token_refused',
  /** The deployment has no settings for the provider or store. */
  'provider_not_configured',
  /** The provider or store did not answer. Retry later. */
  'provider_unavailable',
  /** Play has not received the payment yet. Retry later. */
  'purchase_pending',
  /** The receipt predates a recorded refund of its purchase. */
  'purchase_refunded',
] as const;
export type ServerErrorReason = (typeof SERVER_ERROR_REASONS)[number];

const callableErrorSchema = z.object({
  details: z.object({ reason: z.enum(SERVER_ERROR_REASONS) }),
});

/** Returns why a callable refused, or null for a network or internal error, which can be retried. */
export function getServerErrorReason(error: unknown): ServerErrorReason | null {
  return callableErrorSchema.safeParse(error).data?.details.reason ?? null;
}

/** The owner can always `get` this document; it is missing once the account is deleted. */
export function getUserPath(uid: string): string {
  return `users/${uid}`;
}

export function getEntitlementPath(uid: string): string {
  return `${getUserPath(uid)}/entitlement/unlock`;
}

/** Fields that the rules refuse in a record, because they describe one device. */
export const DEVICE_LOCAL_FIELDS = [
  'isDirty',
  'acknowledgedAt',
  'restoredAt',
  'syncState',
  'notificationId',
] as const;

/** How many fields from later app versions the rules accept in one record. */
export const MAX_UNKNOWN_FIELD_COUNT = 16;

const DAY_MS = 24 * 60 * 60 * 1000;

/** The rules refuse an `updatedAt` further than this ahead of the server's clock. */
export const MAX_CLOCK_LEAD_MS = DAY_MS;

/**
 * Returns a tombstone's `expiresAt` in epoch milliseconds. The rules accept 30 to 32 days after
 * the upload, so `serverTime` may be wrong by up to a day.
 *
 * Pass the ID token's `issuedAtTime`, never the device's clock: the server sets it, and a valid
 * token is at most an hour old, so a device with any clock error can upload its deletions.
 */
export function getTombstoneExpiry(serverTime: number): number {
  return serverTime + 31 * DAY_MS;
}
