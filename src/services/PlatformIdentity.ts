import type { Unsubscribe } from './Unsubscribe';

export interface IdentityToken {
  provider: 'icloud' | 'google';
  /** A single-use CloudKit web auth token or a Google ID token. */
  token: string;
  /** The value that `getAccountId` returns for the account that issued `token`. */
  accountId: string;
}

/** The phone's iCloud or Google account. A method rejects when the platform cannot answer. */
export interface PlatformIdentity {
  /** True when `requestToken` may show a consent sheet, so only a user action may start sync. */
  readonly requiresConsent: boolean;
  /** Returns a stable opaque id of the current account, or null when signed out. Shows no UI. */
  getAccountId(): Promise<string | null>;
  /** Returns null when the phone has no account or the user dismisses the consent sheet. */
  requestToken(): Promise<IdentityToken | null>;
  subscribeToAccountChanges(listener: () => void): Unsubscribe;
}
