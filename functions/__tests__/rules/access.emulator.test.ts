import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { COLLECTION_NAMES } from '../../../src/domain/records';
import { getEntitlementPath } from '../../../src/domain/serverContract';
import {
  connectFirestore,
  createRecord,
  disconnectAll,
  getOutcome,
  TestAccount,
  UPDATED_AT,
} from './rulesTestSetup';

const admin = connectFirestore('owner');
const account = new TestAccount();
const otherAccount = new TestAccount();
const deletedAccount = new TestAccount();

const nonOwners: [string, Firestore][] = [
  ['another user', otherAccount.firestore],
  // It has the owner's uid, so only its provider can be the reason for a refusal.
  [
    'an anonymous user',
    connectFirestore({
      sub: account.uid,
      firebase: { sign_in_provider: 'anonymous', identities: {} },
    }),
  ],
  ['a signed-out client', connectFirestore()],
];

beforeAll(() => Promise.all([account.createUserDocument(), otherAccount.createUserDocument()]));
afterAll(disconnectAll);

/** Tries each operation on the document at `path`, and returns those that the rules allow. */
async function listAllowedOperations(firestore: Firestore, path: string, data: DocumentData) {
  const reference = doc(firestore, path);
  await deleteDoc(doc(admin, path));
  const create = await getOutcome(setDoc(reference, data));
  await setDoc(doc(admin, path), data);
  const outcomes = {
    create,
    get: await getOutcome(getDoc(reference)),
    list: await getOutcome(getDocs(reference.parent)),
    update: await getOutcome(setDoc(reference, { ...data, updatedAt: UPDATED_AT + 1 })),
    delete: await getOutcome(deleteDoc(reference)),
  };
  return Object.entries(outcomes)
    .filter(([, outcome]) => outcome === 'allowed')
    .map(([operation]) => operation);
}

describe.each(COLLECTION_NAMES)('access to %s', collectionName => {
  function listAllowedRecordOperations(firestore: Firestore, { userPath } = account) {
    const record = createRecord(collectionName);
    return listAllowedOperations(firestore, `${userPath}/${collectionName}/${record.id}`, record);
  }

  it('allows the owner everything but a hard delete', async () => {
    expect(await listAllowedRecordOperations(account.firestore)).toEqual([
      'create',
      'get',
      'list',
      'update',
    ]);
  });

  it.each(nonOwners)('allows %s nothing', async (_description, firestore) => {
    expect(await listAllowedRecordOperations(firestore)).toEqual([]);
  });

  it('allows the owner nothing once the user document is deleted', async () => {
    expect(await listAllowedRecordOperations(deletedAccount.firestore, deletedAccount)).toEqual([]);
  });

  it('denies a query across accounts', async () => {
    expect(await getOutcome(getDocs(collectionGroup(account.firestore, collectionName)))).toBe(
      'denied',
    );
  });
});

describe.each([
  ['the entitlement', getEntitlementPath(account.uid), { unlocked: true }, ['get', 'list']],
  ['the user document', account.userPath, { role: 'admin' }, ['get']],
  ['an identity mapping', `identities/${randomUUID()}`, { uid: account.uid }, []],
  ['a purchase', `purchases/${randomUUID()}`, { isRefunded: false, uids: [account.uid] }, []],
  ['an unknown subcollection', `${account.userPath}/roles/admin`, createRecord('events'), []],
])('access to %s', (_description, path, data, expectedOperations) => {
  it(`allows the owner ${expectedOperations.join(' and ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(account.firestore, path, data)).toEqual(expectedOperations);
  });

  it.each(nonOwners)('allows %s nothing', async (_caller, firestore) => {
    expect(await listAllowedOperations(firestore, path, data)).toEqual([]);
  });
});

describe('access after the account is deleted', () => {
  it('lets the owner see that the user document is missing', async () => {
    expect((await getDoc(doc(deletedAccount.firestore, deletedAccount.userPath))).exists()).toBe(
      false,
    );
  });

  it('denies the owner the entitlement', async () => {
    const entitlements = collection(
      deletedAccount.firestore,
      deletedAccount.userPath,
      'entitlement',
    );
    expect(await getOutcome(getDocs(entitlements))).toBe('denied');
  });
});
