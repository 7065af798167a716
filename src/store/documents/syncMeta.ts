import { z } from 'zod/v3';
import { COLLECTION_NAMES, instantSchema } from '../../domain/records';

export const SYNC_ERROR_CODES = [
  'offline',
  'server_unreachable',
  'identity_unavailable',
  'sign_in_required',
  'account_changed',
  'account_deleted',
  'records_missing',
  'clock_ahead',
  'record_refused',
  'record_unreadable',
  'storage_failed',
] as const;
export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

/** The state that is valid for one uid only. */
const accountStateSchema = z.object({
  /** Null until the first sign-in, and again whenever the records' acknowledgements are void. */
  uid: z.string().nullable().default(null),
  /** Per collection, the server time up to which records are stored on this device. */
  cursors: z.record(z.enum(COLLECTION_NAMES), instantSchema).default({}),
  /** The server time at which the first download began. */
  firstDownloadAt: instantSchema.nullable().default(null),
  /** The server time of the last complete download. */
  caughtUpAt: instantSchema.nullable().default(null),
  /** The app version that skipped an invalid remote record. A later version downloads it again. */
  skippedByAppVersion: z.string().nullable().default(null),
  /** Device time. */
  lastSyncAt: instantSchema.nullable().default(null),
  isUnlockedByServer: z.boolean().default(false),
  /** The status and token of the receipt that `verifyPurchase` last answered. */
  reportedPurchaseKey: z.string().nullable().default(null),
});

export const EMPTY_ACCOUNT_STATE = accountStateSchema.parse({});

export const syncMetaSchema = accountStateSchema.extend({
  /** Null until the user chooses: sync is then on unless the platform identity needs consent. */
  enabled: z.boolean().nullable().default(null),
  lastError: z.enum(SYNC_ERROR_CODES).nullable().catch(null),
  hasSignedInAnonymously: z.boolean().default(false),
  /** The platform account that the records on this device belong to. */
  ownerAccountId: z.string().nullable().default(null),
  /** The uid that `deleteAccount` has yet to delete. */
  pendingDeletionUid: z.string().nullable().default(null),
  /** True once `deleteAccount` has been called for `pendingDeletionUid`. */
  hasRequestedDeletion: z.boolean().default(false),
  /** The platform account whose mirrored photo files have yet to be deleted. */
  pendingMirrorAccountId: z.string().nullable().default(null),
  /** The library's quarantine count when `cursors` were last reset. */
  quarantineCount: z.number().default(0),
});

export type SyncMeta = z.infer<typeof syncMetaSchema>;
