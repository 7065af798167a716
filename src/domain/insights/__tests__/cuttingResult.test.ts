import type { SampleStep } from '../../../../dev/sampleData/buildSampleAggregate';
import { applyToAggregate, type CuttingAggregate } from '../../aggregate';
import { toInstant } from '../../calendar';
import { editCutting } from '../../cuttingActions';
import type { Method } from '../../records';
import { toTombstone } from '../../versioning';
import { getCuttingResult } from '../cuttingResult';
import {
  buildCutting,
  CONTEXT,
  createArchiveStep,
  createRootsStep,
} from '../../../../dev/testing/sampleCuttings';

function changeMethod(aggregate: CuttingAggregate, method: Method, date: string) {
  const edit = editCutting(aggregate, { method }, { ...CONTEXT, now: toInstant(date) });
  return applyToAggregate(aggregate, edit) as CuttingAggregate;
}

describe('status', () => {
  const stage3Step: SampleStep = { day: 5, type: 'stage_change', stageTo: 3 };

  it.each<[string, SampleStep[], string | null]>([
    ['a potted cutting', [createArchiveStep('potted')], 'rooted'],
    [
      'a cutting that failed after rooting',
      [createRootsStep(5), createArchiveStep('failed')],
      'failed',
    ],
    ['a cutting given away at stage 4', [createRootsStep(5), createArchiveStep('given')], 'rooted'],
    ['a cutting given away at stage 3', [stage3Step, createArchiveStep('given')], null],
    [
      'an archived cutting without an outcome',
      [createRootsStep(5), createArchiveStep('none')],
      null,
    ],
    ['an active cutting with roots', [createRootsStep(5)], null],
  ])('of %s', (_description, steps, expectedStatus) => {
    expect(getCuttingResult(buildCutting({}, ...steps)).status).toBe(expectedStatus);
  });
});

describe('first roots', () => {
  it('have no date for a cutting that arrived rooted', () => {
    const aggregate = buildCutting({}, { day: 1, type: 'stage_change', stageTo: 6 });

    expect(getCuttingResult(aggregate).firstRoots).toBeNull();
  });

  it.each<SampleStep>([
    { day: 7, type: 'first_roots' },
    { day: 7, type: 'ready_to_pot' },
    { day: 7, type: 'stage_change', stageTo: 4 },
    { day: 7, type: 'stage_change', stageTo: 7 },
  ])('date from %j', step => {
    expect(getCuttingResult(buildCutting({}, step)).firstRoots?.dayNumber).toBe(7);
  });

  it.each<SampleStep>([
    { day: 7, type: 'root_check' },
    { day: 7, type: 'potted' },
    { day: 7, type: 'stage_change', stageTo: 3 },
    { day: 7, type: 'stage_change', stageTo: 8 },
  ])('do not date from %j', step => {
    expect(getCuttingResult(buildCutting({}, step)).firstRoots).toBeNull();
  });

  it('date from the earliest event, whatever the storage order', () => {
    const aggregate = buildCutting({}, createRootsStep(7), createRootsStep(15));
    const events = [...aggregate.events].reverse();

    expect(getCuttingResult({ ...aggregate, events }).firstRoots?.dayNumber).toBe(7);
  });

  it('do not date from a deleted event', () => {
    const aggregate = buildCutting({}, createRootsStep(7));
    const events = aggregate.events.map(event => toTombstone(event, CONTEXT));

    expect(getCuttingResult({ ...aggregate, events }).firstRoots).toBeNull();
  });

  it('are credited to the method in use between two method changes', () => {
    const startedInWater = buildCutting({}, createRootsStep(10));
    const movedToPerlite = changeMethod(startedInWater, 'perlite', '2027-01-05');
    const movedToSoil = changeMethod(movedToPerlite, 'soil', '2027-01-20');

    expect(getCuttingResult(movedToSoil).firstRoots?.method).toBe('perlite');
  });
});

it('credits a success to the method in which the roots appeared', () => {
  const aggregate = buildCutting({}, createRootsStep(10), createArchiveStep('potted'));

  expect(getCuttingResult(changeMethod(aggregate, 'soil', '2027-01-20')).creditedMethod).toBe(
    'water',
  );
});

it('credits a failure to the last method', () => {
  const aggregate = buildCutting({}, createRootsStep(10), createArchiveStep('failed'));

  expect(getCuttingResult(changeMethod(aggregate, 'soil', '2027-01-20')).creditedMethod).toBe(
    'soil',
  );
});
