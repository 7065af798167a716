import type { PlatformIdentity } from '../services/PlatformIdentity';
import NativeIdentityAndroid, { type Spec as GoogleModule } from './specs/NativeIdentityAndroid';
import NativeIdentityIOS, { type Spec as CloudKitModule } from './specs/NativeIdentityIOS';

/** The content of identity.config.json. An empty string means that the value is not configured. */
export interface IdentityConfig {
  cloudKitApiToken: string;
  googleServerClientId: string;
}

function getRequiredSetting(config: IdentityConfig, key: keyof IdentityConfig): string {
  if (config[key] === '') {
    throw new Error(`Cannot request an identity token: ${key} is empty in identity.config.json`);
  }
  return config[key];
}

function createICloudIdentity(cloudKit: CloudKitModule, config: IdentityConfig): PlatformIdentity {
  async function getAccountId() {
    const status = await cloudKit.getAccountStatus();
    if (status === 'no_account' || status === 'restricted') {
      return null;
    }
    if (status !== 'available') {
      throw new Error(`Cannot identify the iCloud account: its status is "${status}"`);
    }
    return cloudKit.getUserRecordName();
  }

  return {
    requiresConsent: false,
    getAccountId,

    async requestToken() {
      const apiToken = getRequiredSetting(config, 'cloudKitApiToken');
      const accountId = await getAccountId();
      if (accountId === null) {
        return null;
      }
      const token = await cloudKit.fetchWebAuthToken(apiToken);
      if ((await getAccountId()) !== accountId) {
        throw new Error('The iCloud account changed during the token request');
      }
      return { provider: 'icloud', token, accountId };
    },

    subscribeToAccountChanges(listener) {
      const subscription = cloudKit.onAccountChanged(listener);
      cloudKit.startObserving();
      return () => subscription.remove();
    },
  };
}

function createGoogleIdentity(google: GoogleModule, config: IdentityConfig): PlatformIdentity {
  return {
    requiresConsent: true,

    // Android has no current account: the app's account is the one that the user last selected.
    getAccountId: () => google.getLastAccountId(),

    async requestToken() {
      const serverClientId = getRequiredSetting(config, 'googleServerClientId');
      let response = await google.requestAuthorizedAccount(serverClientId);
      if (response.outcome === 'no_credential') {
        response = await google.requestAnyAccount(serverClientId);
      }
      const { idToken, accountId } = response;
      return idToken && accountId ? { provider: 'google', token: idToken, accountId } : null;
    },

    // Credential Manager reports no account changes.
    subscribeToAccountChanges: () => () => {},
  };
}

export function createPhoneIdentity(config: IdentityConfig): PlatformIdentity {
  if (NativeIdentityIOS) {
    return createICloudIdentity(NativeIdentityIOS, config);
  }
  if (NativeIdentityAndroid) {
    return createGoogleIdentity(NativeIdentityAndroid, config);
  }
  throw new Error('Neither SniplingIdentityIOS nor SniplingIdentityAndroid is registered');
}
