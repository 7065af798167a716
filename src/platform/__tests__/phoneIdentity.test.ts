import { createPhoneIdentity } from '../phoneIdentity';
import * as googleSpec from '../specs/NativeIdentityAndroid';
import * as cloudKitSpec from '../specs/NativeIdentityIOS';
import { createNativeEmitter } from './createNativeEmitter';

jest.mock('../specs/NativeIdentityAndroid', () => ({ __esModule: true, default: null }));
jest.mock('../specs/NativeIdentityIOS', () => ({ __esModule: true, default: null }));

const config = { cloudKitApiToken: 'api-token', googleServerClientId: 'client-id' };
const networkError = new Error('The network is unavailable');

afterEach(() => jest.restoreAllMocks());

it('throws when no identity module is registered', () => {
  expect(() => createPhoneIdentity(config)).toThrow('is registered');
});

describe('on iOS', () => {
  function setUpIdentity(status = 'available', identityConfig = config) {
    const emitter = createNativeEmitter();
    const cloudKit = {
      getAccountStatus: jest.fn(async () => status),
      getUserRecordName: jest.fn(async () => '_record'),
      fetchWebAuthToken: jest.fn(async (apiToken: string) => `issued-for-${apiToken}`),
      startObserving: jest.fn(),
      onAccountChanged: emitter.subscribe,
    };
    jest.replaceProperty(cloudKitSpec, 'default', cloudKit);
    return { emitter, cloudKit, identity: createPhoneIdentity(identityConfig) };
  }

  it('requires no consent', () => {
    expect(setUpIdentity().identity.requiresConsent).toBe(false);
  });

  it('returns the user record name as the account id', async () => {
    await expect(setUpIdentity().identity.getAccountId()).resolves.toBe('_record');
  });

  it.each(['no_account', 'restricted'])('has no account id for the status %s', async status => {
    await expect(setUpIdentity(status).identity.getAccountId()).resolves.toBeNull();
  });

  it('rejects instead of reporting a sign-out when the status is undetermined', async () => {
    await expect(setUpIdentity('undetermined').identity.getAccountId()).rejects.toThrow(
      '"undetermined"',
    );
  });

  it('rejects when the user record cannot be fetched', async () => {
    const { cloudKit, identity } = setUpIdentity();
    cloudKit.getUserRecordName.mockRejectedValue(networkError);
    await expect(identity.getAccountId()).rejects.toBe(networkError);
  });

  it('returns a web auth token with its account id', async () => {
    await expect(setUpIdentity().identity.requestToken()).resolves.toEqual({
      provider: 'icloud',
      token: 'issued-for-api-token',
      accountId: '_record',
    });
  });

  it('returns no token when signed out', async () => {
    await expect(setUpIdentity('no_account').identity.requestToken()).resolves.toBeNull();
  });

  it('rejects when the account changes during the token request', async () => {
    const { cloudKit, identity } = setUpIdentity();
    cloudKit.getUserRecordName.mockResolvedValueOnce('_previous');
    await expect(identity.requestToken()).rejects.toThrow('account changed');
  });

  it('rejects when CloudKit issues no token', async () => {
    const { cloudKit, identity } = setUpIdentity();
    cloudKit.fetchWebAuthToken.mockRejectedValue(networkError);
    await expect(identity.requestToken()).rejects.toBe(networkError);
  });

  it('names the missing setting when the API token is empty', async () => {
    const { identity } = setUpIdentity('available', { ...config, cloudKitApiToken: '' });
    await expect(identity.requestToken()).rejects.toThrow('cloudKitApiToken is empty');
  });

  it('starts the native observer for a subscriber', () => {
    const { cloudKit, identity } = setUpIdentity();
    identity.subscribeToAccountChanges(jest.fn());
    expect(cloudKit.startObserving).toHaveBeenCalled();
  });

  it('reports account changes until unsubscribed', () => {
    const { emitter, identity } = setUpIdentity();
    const listener = jest.fn();
    const unsubscribe = identity.subscribeToAccountChanges(listener);
    emitter.emit();
    unsubscribe();
    emitter.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  type Response = googleSpec.CredentialResponse;
  const granted: Response = { outcome: 'granted', idToken: 'id-token', accountId: '1234' };
  const cancelled: Response = { outcome: 'cancelled', idToken: null, accountId: null };
  const noCredential: Response = { ...cancelled, outcome: 'no_credential' };
  const expectedToken = { provider: 'google', token: 'id-token', accountId: '1234' };

  function setUpIdentity(responses: Response[] = [], identityConfig = config) {
    const [authorizedAccountResponse, anyAccountResponse] = responses;
    const google = {
      getLastAccountId: jest.fn(),
      requestAuthorizedAccount: jest.fn().mockResolvedValue(authorizedAccountResponse),
      requestAnyAccount: jest.fn().mockResolvedValue(anyAccountResponse),
    };
    jest.replaceProperty(googleSpec, 'default', google);
    return { google, identity: createPhoneIdentity(identityConfig) };
  }

  it('requires consent', () => {
    expect(setUpIdentity().identity.requiresConsent).toBe(true);
  });

  it.each(['1234', null])('returns the last account id %s without a prompt', async accountId => {
    const { google, identity } = setUpIdentity();
    google.getLastAccountId.mockResolvedValue(accountId);
    await expect(identity.getAccountId()).resolves.toBe(accountId);
    expect(google.requestAuthorizedAccount).not.toHaveBeenCalled();
  });

  it('returns the token of an authorized account', async () => {
    const { google, identity } = setUpIdentity([granted]);
    await expect(identity.requestToken()).resolves.toEqual(expectedToken);
    expect(google.requestAuthorizedAccount).toHaveBeenCalledWith('client-id');
  });

  it('opens the account chooser when no account is authorized', async () => {
    const { google, identity } = setUpIdentity([noCredential, granted]);
    await expect(identity.requestToken()).resolves.toEqual(expectedToken);
    expect(google.requestAnyAccount).toHaveBeenCalledWith('client-id');
  });

  it('returns no token when the phone has no account', async () => {
    const { identity } = setUpIdentity([noCredential, noCredential]);
    await expect(identity.requestToken()).resolves.toBeNull();
  });

  it('returns no token and does not retry when the sheet is dismissed', async () => {
    const { identity } = setUpIdentity([cancelled, granted]);
    await expect(identity.requestToken()).resolves.toBeNull();
  });

  it('rejects when Credential Manager fails', async () => {
    const { google, identity } = setUpIdentity();
    google.requestAuthorizedAccount.mockRejectedValue(networkError);
    await expect(identity.requestToken()).rejects.toBe(networkError);
  });

  it('names the missing setting when the client id is empty', async () => {
    const { identity } = setUpIdentity([], { ...config, googleServerClientId: '' });
    await expect(identity.requestToken()).rejects.toThrow('googleServerClientId is empty');
  });
});
