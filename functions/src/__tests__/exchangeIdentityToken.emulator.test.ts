import { randomUUID } from 'node:crypto';
import { connectAdminServices } from '../../../dev/emulators/connectAdminServices';
import { getUserPath, MAX_TOKEN_LENGTH } from '../../../src/domain/serverContract';
import { findOrCreateAccount } from '../accounts/findOrCreateAccount';
import { getIdentities } from '../serverCollections';
import { expectServerError } from './expectServerError';
import { disposeTestClients, TestClient } from './TestClient';

const admin = connectAdminServices();
afterEach(disposeTestClients);
afterAll(admin.disconnect);

describe('exchangeIdentityToken', () => {
  it('creates the user document of a new identity', async () => {
    const { uid } = await new TestClient().exchangeLogin(randomUUID());
    expect((await admin.firestore.doc(getUserPath(uid)).get()).exists).toBe(true);
  });

  it('signs two devices with one identity in as the same uid', async () => {
    const loginName = randomUUID();
    const first = await new TestClient().signIn(loginName);
    const second = await new TestClient().signIn(loginName);
    expect(second.uid).toBe(first.uid);
  });

  it('gives different identities different uids', async () => {
    const first = await new TestClient().signIn();
    const second = await new TestClient().signIn();
    expect(second.uid).not.toBe(first.uid);
  });

  it('gives equal subjects of different providers different uids', async () => {
    const loginName = randomUUID();
    const icloud = await new TestClient().exchangeLogin(loginName, 'icloud');
    const google = await new TestClient().exchangeLogin(loginName, 'google');
    expect(google.uid).not.toBe(icloud.uid);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const subject = randomUUID();
    const [firstUid, secondUid] = await Promise.all([
      findOrCreateAccount(admin, 'icloud', subject),
      findOrCreateAccount(admin, 'icloud', subject),
    ]);
    expect(secondUid).toBe(firstUid);
  });

  it('stores the platform identity only as a hash', async () => {
    const { uid } = await new TestClient().signIn();
    const { docs } = await getIdentities(admin.firestore).where('uid', '==', uid).get();
    expect(docs.map(identity => [identity.id, identity.data()])).toEqual([
      [expect.stringMatching(/^[0-9a-f]{64}$/), { uid }],
    ]);
  });

  it('deletes the anonymous caller', async () => {
    const client = await new TestClient().signInAnonymously();
    const anonymousUid = client.uid;
    await client.signIn();
    await expect(admin.auth.getUser(anonymousUid)).rejects.toHaveProperty(
      'code',
      'auth/user-not-found',
    );
  });

  it('accepts a retry from an anonymous caller that the first attempt deleted', async () => {
    const loginName = randomUUID();
    const client = await new TestClient().signInAnonymously();
    const { uid } = await client.exchangeLogin(loginName);
    expect((await client.signIn(loginName)).uid).toBe(uid);
  });

  it('keeps the anonymous caller when the token is refused', async () => {
    const client = await new TestClient().signInAnonymously();
    await expectServerError(
      client.callFunction('exchangeIdentityToken', { provider: 'icloud', token: 'forged' }),
      'token_refused',
    );
    expect(await admin.auth.getUser(client.uid)).toHaveProperty('uid', client.uid);
  });

  it('keeps the previous account when its device signs in as another identity', async () => {
    const client = await new TestClient().signIn();
    const previousUid = client.uid;
    await client.signIn();
    expect(await admin.auth.getUser(previousUid)).toHaveProperty('uid', previousUid);
  });

  it.each([
    ['no data', null],
    ['an unknown provider', { provider: 'github', token: 'test-login:a' }],
    ['an empty token', { provider: 'icloud', token: '' }],
    [
      'an oversized token',
      { provider: 'icloud', token: `test-login:${'a'.repeat(MAX_TOKEN_LENGTH)}` },
    ],
  ])('refuses a request with %s', async (_description, data) => {
    await expectServerError(
      new TestClient().callFunction('exchangeIdentityToken', data),
      'invalid_request',
    );
  });
});
