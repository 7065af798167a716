import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { COMMIT_MARKER_KEY } from '../storageKeys';
import { TransactionalStorage } from '../TransactionalStorage';

it('removes a commit marker that was stored by a rejected write', async () => {
  const storage = new FakeStorage();
  const transactionalStorage = new TransactionalStorage(storage);
  // The two staged values are written, and the marker's write rejects.
  storage.remainingMutationCount = 2;
  await expect(
    transactionalStorage.writeAtomically([
      ['first', '1'],
      ['second', '2'],
    ]),
  ).rejects.toThrow();
  storage.values.set(COMMIT_MARKER_KEY, '1');
  storage.remainingMutationCount = Infinity;

  await transactionalStorage.write([['third', '3']]);

  expect([...storage.values.keys()]).toEqual(['third']);
});
