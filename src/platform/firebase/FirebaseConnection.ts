import { signInAnonymously, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { terminate, type Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import {
  exchangeIdentityTokenResponseSchema,
  type CallableName,
  type ExchangeIdentityTokenRequest,
  type VerifyPurchaseRequest,
} from '../../domain/serverContract';
import type { RemoteAccount, SyncConnection } from '../../services/SyncBackend';
import { FirestoreAccount } from './FirestoreAccount';
import { hasErrorCode } from './hasErrorCode';
import { RequestTracker } from './RequestTracker';

/** What a token refresh reports once the Auth user is deleted. */
const DELETED_USER_CODES = ['auth/user-token-expired', 'auth/invalid-refresh-token'];

export class FirebaseConnection implements SyncConnection {
  private readonly requests = new RequestTracker();

  constructor(
    private readonly auth: Auth,
    private readonly firestore: Firestore,
    private readonly functions: Functions,
  ) {}

  getSessionUid() {
    const user = this.auth.currentUser;
    return user && !user.isAnonymous ? user.uid : null;
  }

  async signInAnonymously() {
    if (!this.auth.currentUser) {
      await this.requests.runRequest(() => signInAnonymously(this.auth));
    }
  }

  async signIn(identity: ExchangeIdentityTokenRequest) {
    const { customToken } = exchangeIdentityTokenResponseSchema.parse(
      await this.callFunction('exchangeIdentityToken', identity),
    );
    const { user } = await this.requests.runRequest(() =>
      signInWithCustomToken(this.auth, customToken),
    );
    return user.uid;
  }

  async fetchServerTime() {
    try {
      return await this.requests.runRequest(() => this.getTokenIssueTime(true));
    } catch (error) {
      if (hasErrorCode(error, ...DELETED_USER_CODES)) {
        return null;
      }
      throw error;
    }
  }

  async verifyPurchase(purchase: VerifyPurchaseRequest) {
    await this.callFunction('verifyPurchase', purchase);
  }

  async deleteAccount(uid: string) {
    // The server deletes the Auth user last, so without one an earlier call has finished.
    if ((await this.fetchServerTime()) !== null) {
      await this.callFunction('deleteAccount', { uid });
    }
    await signOut(this.auth);
  }

  getAccount(uid: string): RemoteAccount {
    return new FirestoreAccount(this.firestore, uid, this.requests, () =>
      this.getTokenIssueTime(false),
    );
  }

  close() {
    if (!this.requests.isClosed) {
      this.requests.close();
      terminate(this.firestore).catch(() => {});
    }
  }

  /** The server sets this time, and the SDK refreshes a token within an hour. */
  private async getTokenIssueTime(shouldRefresh: boolean): Promise<number> {
    if (!this.auth.currentUser) {
      throw new Error('Cannot read the ID token: auth.currentUser is null');
    }
    const { claims } = await this.auth.currentUser.getIdTokenResult(shouldRefresh);
    return Number(claims.iat) * 1000;
  }

  private async callFunction(name: CallableName, request: object): Promise<unknown> {
    const callable = httpsCallable(this.functions, name);
    return (await this.requests.runRequest(() => callable(request))).data;
  }
}
