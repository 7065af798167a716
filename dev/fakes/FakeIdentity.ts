import type { IdentityToken, PlatformIdentity } from '../../src/services/PlatformIdentity';
import { FaultInjector } from './FaultInjector';
import { ListenerSet } from './ListenerSet';

/** A test login, which only the emulators and `FakeSyncServer` accept. */
export class FakeIdentity implements PlatformIdentity {
  readonly faults = new FaultInjector();
  tokenRequestCount = 0;
  private readonly accountListeners = new ListenerSet();

  /** `loginName` is null while signed out. `requiresConsent` models Android. */
  constructor(
    public loginName: string | null = 'test',
    readonly requiresConsent = false,
  ) {}

  async getAccountId() {
    await this.faults.applyFaults();
    return this.loginName;
  }

  async requestToken(): Promise<IdentityToken | null> {
    this.tokenRequestCount += 1;
    const accountId = await this.getAccountId();
    const provider = this.requiresConsent ? 'google' : 'icloud';
    return accountId === null ? null : { provider, token: `test-login:${accountId}`, accountId };
  }

  subscribeToAccountChanges(listener: () => void) {
    return this.accountListeners.add(listener);
  }

  switchAccount(loginName: string | null): void {
    this.loginName = loginName;
    this.accountListeners.emit();
  }
}
