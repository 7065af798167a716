import fc from 'fast-check';
import { generateLibrary } from '../../../../dev/sampleData/generateLibrary';
import { isActive, isArchived, isVisible, type StoredAggregate } from '../../../domain/aggregate';
import { EMPTY_AGGREGATE_INDEX, upsertAggregates } from '../aggregateIndex';

const LIBRARY = generateLibrary(
  { activeCount: 2, archivedCount: 2, eventCount: 3, photoCount: 0 },
  1,
  Date.parse('2027-03-01T10:00:00Z'),
);

/** A new version of one of the cuttings: active, archived or deleted. */
const versionArbitrary = fc
  .tuple(fc.constantFrom(...LIBRARY), fc.boolean(), fc.constantFrom(null, 1))
  .map(([aggregate, archived, deletedAt]): StoredAggregate => {
    return { ...aggregate, cutting: { ...aggregate.cutting, archived, deletedAt } };
  });
const writeArbitrary = fc.uniqueArray(versionArbitrary, { selector: ({ id }) => id });

describe('upsertAggregates', () => {
  it('keeps each subset equal to the filtered aggregates after any sequence of writes', () => {
    fc.assert(
      fc.property(fc.array(writeArbitrary), writes => {
        const index = writes.reduce(upsertAggregates, EMPTY_AGGREGATE_INDEX);

        expect(index).toMatchObject({
          visibleAggregates: index.aggregates.filter(isVisible),
          activeAggregates: index.aggregates.filter(isActive),
          archivedAggregates: index.aggregates.filter(isArchived),
        });
      }),
      { seed: 1 },
    );
  });

  it('keeps the identity of the archived subset when active cuttings change', () => {
    const index = upsertAggregates(EMPTY_AGGREGATE_INDEX, LIBRARY);
    const edits = index.activeAggregates.map(aggregate => ({ ...aggregate, events: [] }));

    expect(upsertAggregates(index, edits).archivedAggregates).toBe(index.archivedAggregates);
  });
});
