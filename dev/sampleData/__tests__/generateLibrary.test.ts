import { isActive, mergeRecordSets, toRecordSet } from '../../../src/domain/aggregate';
import { PORTABLE_SCHEMAS } from '../../../src/domain/portableRecords';
import { COLLECTION_NAMES } from '../../../src/domain/records';
import { TEST_NOW } from '../../fakes/createFakeServices';
import { createDemoLibrary } from '../createDemoLibrary';
import { generateLibrary, LIBRARY_SIZES } from '../generateLibrary';

it('generates the documented record counts for the medium size', () => {
  const aggregates = generateLibrary(LIBRARY_SIZES.medium, 1, TEST_NOW);
  const { cuttings, events, photos } = mergeRecordSets(aggregates.map(toRecordSet));

  expect([aggregates.filter(isActive), cuttings, events, photos].map(list => list.length)).toEqual([
    20, 200, 6_000, 1_000,
  ]);
});

it.each(COLLECTION_NAMES)('creates valid %s in the demo library', collection => {
  const records = mergeRecordSets(createDemoLibrary(TEST_NOW).map(toRecordSet))[collection];

  expect(records.length).toBeGreaterThan(0);
  expect(records.filter(record => !PORTABLE_SCHEMAS[collection].safeParse(record).success)).toEqual(
    [],
  );
});
