import { randomUUID } from 'node:crypto';
import { connectAdminServices } from '../../../dev/emulators/connectAdminServices';
import { COLLECTION_NAMES } from '../../../src/domain/records';
import { getUserPath } from '../../../src/domain/serverContract';
import { deleteAccountData } from '../accounts/deleteAccountData';
import { getIdentities, queryPurchasesOfAccount } from '../serverCollections';
import { expectServerError } from './expectServerError';
import { createPurchaseToken, disposeTestClients, TestClient } from './TestClient';

const admin = connectAdminServices();
const { auth, firestore } = admin;
const ALL_STORED_DATA = [
  'user document',
  'cuttings',
  'entitlement',
  'events',
  'photos',
  'reminders',
  'purchase link',
  'identity mapping',
  'Auth user',
];

let loginName: string;
let client: TestClient;

beforeEach(async () => {
  loginName = randomUUID();
  client = await new TestClient().signIn(loginName);
  await client.verifyPurchase(createPurchaseToken());
  const user = firestore.doc(getUserPath(client.uid));
  await Promise.all(COLLECTION_NAMES.map(name => user.collection(name).add({})));
});
afterEach(disposeTestClients);
afterAll(admin.disconnect);

async function listStoredData(uid: string): Promise<string[]> {
  const user = firestore.doc(getUserPath(uid));
  const identities = getIdentities(firestore).where('uid', '==', uid);
  return [
    ...((await user.get()).exists ? ['user document'] : []),
    ...(await user.listCollections()).map(({ id }) => id),
    ...(await queryPurchasesOfAccount(firestore, uid).get()).docs.map(() => 'purchase link'),
    ...(await identities.get()).docs.map(() => 'identity mapping'),
    ...(await auth.getUsers([{ uid }])).users.map(() => 'Auth user'),
  ];
}

async function interruptDeletion(uid: string) {
  jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(deleteAccountData(admin, uid)).rejects.toThrow('Injected failure');
}

describe('deleteAccount', () => {
  it('deletes everything stored for the caller', async () => {
    await client.deleteAccount();
    expect(await listStoredData(client.uid)).toEqual([]);
  });

  it('keeps other accounts', async () => {
    await (await new TestClient().signIn()).deleteAccount();
    expect(await listStoredData(client.uid)).toEqual(ALL_STORED_DATA);
  });

  it('succeeds when it is repeated', async () => {
    await client.deleteAccount();
    expect(await client.deleteAccount()).toEqual({ deletedUid: client.uid });
  });

  it('gives the identity a new uid at its next sign-in', async () => {
    await client.deleteAccount();
    expect((await new TestClient().signIn(loginName)).uid).not.toBe(client.uid);
  });

  it("keeps the identity's new account when it is repeated for the old one", async () => {
    await client.deleteAccount();
    const { uid } = await new TestClient().signIn(loginName);
    await client.deleteAccount();
    expect(await listStoredData(uid)).toEqual(['user document', 'identity mapping', 'Auth user']);
  });

  it('deletes an anonymous caller', async () => {
    const anonymous = await new TestClient().signInAnonymously();
    await anonymous.deleteAccount();
    expect(await listStoredData(anonymous.uid)).toEqual([]);
  });

  it("deletes nothing when uid is not the caller's", async () => {
    const other = await new TestClient().signIn();
    await expectServerError(other.deleteAccount(client.uid), 'uid_mismatch');
    expect(await listStoredData(client.uid)).toEqual(ALL_STORED_DATA);
  });

  it('refuses a signed-out caller', async () => {
    await expectServerError(new TestClient().deleteAccount(client.uid), 'not_signed_in');
  });
});

describe('deleteAccount after a failure in deleting the records', () => {
  beforeEach(() => interruptDeletion(client.uid));

  it('has deleted the user document and kept what a retry needs', async () => {
    const storedData = await listStoredData(client.uid);
    expect(storedData).not.toContain('user document');
    expect(storedData).toEqual(expect.arrayContaining(['identity mapping', 'Auth user']));
  });

  it('finishes on a retry', async () => {
    await client.deleteAccount();
    expect(await listStoredData(client.uid)).toEqual([]);
  });

  it("is finished by the identity's next sign-in", async () => {
    await new TestClient().signIn(loginName);
    expect(await listStoredData(client.uid)).toEqual([]);
  });
});
