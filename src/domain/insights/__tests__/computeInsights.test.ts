import fc from 'fast-check';
import { applyRecordSet, createEmptyAggregate, isVisible } from '../../aggregate';
import { archiveCutting } from '../../archiveActions';
import { computeInsights } from '../computeInsights';
import { computeStatistics } from '../statistics';
import {
  buildCutting,
  CONTEXT,
  createArchiveStep,
  createRootsStep,
  TODAY,
} from '../../../../dev/testing/sampleCuttings';

/*
 * Every expected value was worked out by hand from this table.
 *
 * plant     method    quantity  hormone  started     roots on day  end
 * Pothos    water     1         no       2027-01-01  10            potted
 * Pothos    water     3         yes      2027-01-11  12            potted
 * Pothos    water     1         no       2027-02-01  -             failed (rot)
 * Pothos    sphagnum  2         no       2026-12-01  20            given at stage 5
 * Pothos    sphagnum  1         no       2027-02-02  25            active
 * Monstera  soil      2         yes      2026-03-31  -             failed (dried out)
 * Monstera  soil      1         no       2026-04-01  -             given at stage 1
 * Monstera  soil      1         no       2027-03-01  -             active
 */
describe('a worked example', () => {
  const monstera = { parentPlant: 'Monstera', method: 'soil' } as const;
  const insights = computeInsights(
    [
      buildCutting(
        { parentPlant: 'golden  pothos' },
        createRootsStep(10),
        createArchiveStep('potted'),
      ),
      buildCutting(
        { parentPlant: 'GOLDEN POTHOS', quantity: 3, hasRootingHormone: true, currentDay: 50 },
        createRootsStep(12),
        createArchiveStep('potted'),
      ),
      buildCutting(
        { parentPlant: 'Golden póthos', currentDay: 29 },
        createArchiveStep('failed', 'rot'),
      ),
      buildCutting(
        { parentPlant: 'golden pothos', method: 'sphagnum', quantity: 2, currentDay: 91 },
        { day: 20, type: 'stage_change', stageTo: 5 },
        createArchiveStep('given'),
      ),
      buildCutting(
        { parentPlant: 'Golden pothos', method: 'sphagnum', currentDay: 28 },
        createRootsStep(25),
      ),
      buildCutting(
        { ...monstera, quantity: 2, hasRootingHormone: true, currentDay: 336 },
        createArchiveStep('failed', 'dried_out'),
      ),
      buildCutting({ ...monstera, currentDay: 335 }, createArchiveStep('given')),
      buildCutting({ ...monstera, currentDay: 1 }),
    ],
    TODAY,
  );

  it('has an overall success rate of 6 in 9', () => {
    expect(insights.overall).toMatchObject({
      rootedCount: 6,
      finishedCount: 9,
      successRate: 6 / 9,
    });
  });

  it('has an overall median of 12 days, from 10, 12, 12, 12, 20, 20 and 25', () => {
    expect(insights.overall).toMatchObject({ medianRootingDays: 12, timedCount: 7 });
  });

  it('has a success rate for each method with three finished cuttings', () => {
    expect(insights.methods).toMatchObject([
      { method: 'water', rootedCount: 4, finishedCount: 5, successRate: 0.8 },
      { method: 'sphagnum', rootedCount: 2, finishedCount: 2, successRate: null },
      { method: 'soil', rootedCount: 0, finishedCount: 2, successRate: null },
    ]);
  });

  it('has a median for each method with three dated first roots', () => {
    expect(insights.methods).toMatchObject([
      { method: 'water', medianRootingDays: 12, timedCount: 4 },
      { method: 'sphagnum', medianRootingDays: 20, timedCount: 3 },
      { method: 'soil', medianRootingDays: null, timedCount: 0 },
    ]);
  });

  it('groups plants regardless of case, accents and spacing, under the latest spelling', () => {
    expect(insights.plants).toMatchObject([
      { name: 'Golden pothos', finishedCount: 7, successRate: 6 / 7, medianRootingDays: 12 },
      { name: 'Monstera', finishedCount: 2, successRate: null, medianRootingDays: null },
    ]);
  });

  it('separates cuttings with and without rooting hormone', () => {
    expect(insights).toMatchObject({
      withHormone: { finishedCount: 5, successRate: 0.6, timedCount: 3, medianRootingDays: 12 },
      withoutHormone: { finishedCount: 4, successRate: 0.75, timedCount: 4, medianRootingDays: 20 },
    });
  });

  it('counts the cuttings started in each month from April 2026 to March 2027', () => {
    expect(insights.months[0]?.firstDate).toBe('2026-04-01');
    expect(insights.months.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 2, 4, 2, 1]);
  });

  it('lists the failure reasons, the most frequent first', () => {
    expect(insights.failures).toEqual([
      { reason: 'dried_out', count: 2 },
      { reason: 'rot', count: 1 },
    ]);
  });

  it('compares the fastest method of a plant with its slowest', () => {
    expect(insights.speedComparison).toEqual({
      plantName: 'Golden pothos',
      fastest: { method: 'water', dayCount: 12, sampleSize: 4 },
      slowest: { method: 'sphagnum', dayCount: 20, sampleSize: 3 },
    });
  });
});

it('counts failures without a reason under null', () => {
  const { failures } = computeInsights([buildCutting({}, createArchiveStep('failed'))], TODAY);

  expect(failures).toEqual([{ reason: null, count: 1 }]);
});

it('covers 12 months on the last day of a long month', () => {
  const { months } = computeInsights([], '2027-01-31');

  expect(months).toHaveLength(12);
  expect(months.at(-1)?.firstDate).toBe('2027-01-01');
});

it('counts a split batch once in the median and in its start month', () => {
  const batch = buildCutting({ quantity: 6 }, createRootsStep(9));
  const split = archiveCutting(
    batch,
    { quantity: 2, outcome: 'potted', failureReason: null },
    CONTEXT,
  );
  const aggregates = applyRecordSet(split, id =>
    id === batch.id ? batch : createEmptyAggregate(id),
  );

  const { overall, months } = computeInsights(aggregates.filter(isVisible), TODAY);

  expect(overall).toMatchObject({ finishedCount: 2, timedCount: 6, medianRootingDays: 9 });
  expect(months).toContainEqual({ firstDate: '2027-01-01', count: 6 });
});

it('gives the median of the list in which each batch is expanded to single cuttings', () => {
  const batchArbitrary = fc.record({
    day: fc.integer({ min: 1, max: 50 }),
    quantity: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(batchArbitrary, { minLength: 3 }), batches => {
      const days = batches
        .flatMap(({ day, quantity }) => Array<number>(quantity).fill(day))
        .sort((first, second) => first - second);
      while (days.length > 2) {
        days.shift();
        days.pop();
      }
      const expectedMedian = Math.round((Math.min(...days) + Math.max(...days)) / 2);

      const aggregates = batches.map(({ day, quantity }) =>
        buildCutting({ quantity }, createRootsStep(day)),
      );

      expect(computeStatistics(aggregates).medianRootingDays).toBe(expectedMedian);
    }),
    { seed: 1, numRuns: 50 },
  );
});
