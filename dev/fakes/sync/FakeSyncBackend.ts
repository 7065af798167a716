import type {
  ExchangeIdentityTokenRequest,
  VerifyPurchaseRequest,
} from '../../../src/domain/serverContract';
import type { SyncBackend, SyncConnection } from '../../../src/services/SyncBackend';
import { FaultInjector } from '../FaultInjector';
import { FakeRemoteAccount, type ServerConnection } from './FakeRemoteAccount';
import type { FakeSyncServer, StoredRecord } from './FakeSyncServer';

/** Longer than the cursors' overlap, so that no test waits for a burst of uploads to leave it. */
const SERVER_TIME_STEP_MS = 5_000;

class FakeSyncConnection implements SyncConnection, ServerConnection {
  private isClosed = false;

  constructor(private readonly backend: FakeSyncBackend) {}

  getSessionUid() {
    return this.backend.sessionUid;
  }

  async signInAnonymously() {
    await this.sendRequest();
    this.backend.hasSignedInAnonymously = true;
  }

  async signIn({ token }: ExchangeIdentityTokenRequest) {
    await this.callFunction();
    this.backend.sessionUid = this.backend.server.exchangeToken(token);
    return this.backend.sessionUid;
  }

  async fetchServerTime() {
    await this.sendRequest();
    const { server } = this.backend;
    server.now += SERVER_TIME_STEP_MS;
    return server.accounts.has(this.requireSessionUid()) ? server.now : null;
  }

  async verifyPurchase({ purchaseToken }: VerifyPurchaseRequest) {
    await this.callFunction();
    this.backend.server.verifyPurchase(this.requireSessionUid(), purchaseToken);
  }

  async deleteAccount(uid: string) {
    await this.callFunction();
    if (uid !== this.requireSessionUid()) {
      throw new Error(`Cannot delete uid ${uid} from another session`);
    }
    this.backend.server.deleteAccount(uid);
    this.backend.sessionUid = null;
  }

  getAccount(uid: string) {
    return new FakeRemoteAccount(this.backend.server, this, uid);
  }

  close() {
    this.isClosed = true;
  }

  async sendRequest() {
    await this.backend.faults.applyFaults();
    if (this.isClosed) {
      throw new Error('Cannot send a request: the connection is closed');
    }
  }

  subscribeToServer(listener: (record: StoredRecord | null) => void) {
    return this.backend.server.changes.add(record => {
      if (!this.isClosed) {
        listener(record);
      }
    });
  }

  private async callFunction(): Promise<void> {
    await this.backend.functionFaults.applyFaults();
    await this.sendRequest();
  }

  private requireSessionUid(): string {
    if (this.backend.sessionUid === null) {
      throw new Error('The request needs a session, but sessionUid is null');
    }
    return this.backend.sessionUid;
  }
}

/** One device's client of a `FakeSyncServer`. Reuse it across launches, since it holds the session. */
export class FakeSyncBackend implements SyncBackend {
  readonly faults = new FaultInjector();
  /** Applies to the callable functions only. */
  readonly functionFaults = new FaultInjector();
  sessionUid: string | null = null;
  hasSignedInAnonymously = false;
  private connection: FakeSyncConnection | undefined;

  constructor(readonly server: FakeSyncServer) {}

  async connect(): Promise<SyncConnection> {
    this.connection?.close();
    this.connection = new FakeSyncConnection(this);
    return this.connection;
  }
}
