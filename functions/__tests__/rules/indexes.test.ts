import indexes from '../../../firestore.indexes.json';
import { COLLECTION_NAMES } from '../../../src/domain/records';

describe.each(COLLECTION_NAMES)('field overrides of %s', collectionName => {
  const overrides = indexes.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionName,
  );

  it('purge tombstones by expiresAt', () => {
    expect(overrides.filter(({ ttl }) => ttl).map(({ fieldPath }) => fieldPath)).toEqual([
      'expiresAt',
    ]);
  });

  it('index only syncedAt', () => {
    expect(
      Object.fromEntries(overrides.map(override => [override.fieldPath, override.indexes])),
    ).toEqual({
      '*': [],
      expiresAt: [],
      syncedAt: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
    });
  });
});
