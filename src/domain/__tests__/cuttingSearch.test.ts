import { buildSampleAggregate } from '../../../dev/sampleData/buildSampleAggregate';
import { createRandom } from '../../../dev/sampleData/random';
import type { CuttingAggregate } from '../aggregate';
import { EMPTY_FILTER, filterCuttings, listLocations, type CuttingFilter } from '../cuttingSearch';
import type { Cutting } from '../records';

const { createId } = createRandom(1);

function createAggregate(fields: Partial<Cutting>): CuttingAggregate {
  const aggregate = buildSampleAggregate(
    { details: { parentPlant: 'Pothos', method: 'water' }, currentDay: 1, steps: [] },
    { now: Date.UTC(2027, 2, 1), deviceId: createId(), createId },
  );
  return { ...aggregate, cutting: { ...aggregate.cutting, ...fields } };
}

function isMatch(fields: Partial<Cutting>, filter: Partial<CuttingFilter>): boolean {
  return filterCuttings([createAggregate(fields)], { ...EMPTY_FILTER, ...filter }).length === 1;
}

it.each(['parentPlant', 'label', 'location', 'notes'])('searches the %s field', field => {
  expect(isMatch({ [field]: 'South window' }, { query: 'wind' })).toBe(true);
});

it.each([
  ['Grünlilie', 'GRUNLILIE'],
  ['Ορχιδέα', 'ορχιδεα'],
  ['Ёлка', 'елка'],
  ['绿萝', '萝'],
])('finds %s with the query %s', (parentPlant, query) => {
  expect(isMatch({ parentPlant }, { query })).toBe(true);
});

it('matches the words of a query in any field and order', () => {
  expect(isMatch({ location: 'Kitchen' }, { query: ' kitchen  pothos ' })).toBe(true);
});

it('requires every word of the query', () => {
  expect(isMatch({ location: 'Kitchen' }, { query: 'pothos bedroom' })).toBe(false);
});

it.each(['.*', 'null'])('finds nothing for the query %s in a cutting without that text', query => {
  expect(isMatch({}, { query })).toBe(false);
});

it.each<[Partial<Cutting> & Partial<CuttingFilter>]>([
  [{ method: 'soil' }],
  [{ stage: 4 }],
  [{ location: 'Kitchen' }],
  [{ outcome: 'failed' }],
])('keeps only the cuttings with %j', fields => {
  const expected = createAggregate(fields);

  const matches = filterCuttings([createAggregate({}), expected], { ...EMPTY_FILTER, ...fields });

  expect(matches).toEqual([expected]);
});

it('matches a location filter in another spelling', () => {
  expect(isMatch({ location: 'küche' }, { location: 'Küche' })).toBe(true);
});

it('lists each location once, alphabetically', () => {
  const aggregates = ['Küche', null, 'balcony', 'KUCHE'].map(location =>
    createAggregate({ location }),
  );

  expect(listLocations(aggregates)).toEqual(['balcony', 'Küche']);
});
