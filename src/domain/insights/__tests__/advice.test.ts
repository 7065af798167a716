import type { CuttingAggregate } from '../../aggregate';
import type { NameGroup } from '../../nameGroups';
import type { Method } from '../../records';
import {
  compareRootingSpeed,
  estimateRootingTime,
  findBestMethod,
  isAwaitingRoots,
} from '../advice';
import { computeMethodStatistics } from '../statistics';
import {
  buildCutting,
  createArchiveStep,
  createRootsStep,
} from '../../../../dev/testing/sampleCuttings';

function buildPottedCutting(method: Method, quantity: number, rootingDay = 10): CuttingAggregate {
  return buildCutting(
    { method, quantity },
    createRootsStep(rootingDay),
    createArchiveStep('potted'),
  );
}

function buildFailedCutting(method: Method, quantity: number): CuttingAggregate {
  return buildCutting({ method, quantity }, createArchiveStep('failed'));
}

function createPlant(...aggregates: CuttingAggregate[]): NameGroup {
  return { key: 'pothos', name: 'Pothos', lastCreatedAt: 0, aggregates };
}

function getBestMethod(...aggregates: CuttingAggregate[]): Method | undefined {
  return findBestMethod(computeMethodStatistics(aggregates))?.method;
}

describe('findBestMethod', () => {
  it('picks the highest success rate over the most successes', () => {
    expect(
      getBestMethod(
        buildPottedCutting('water', 9),
        buildFailedCutting('water', 1),
        buildPottedCutting('leca', 3),
      ),
    ).toBe('leca');
  });

  it('picks the faster of two equally successful methods', () => {
    expect(
      getBestMethod(buildPottedCutting('water', 3, 15), buildPottedCutting('soil', 3, 8)),
    ).toBe('soil');
  });

  it('ignores a method with two results', () => {
    expect(getBestMethod(buildPottedCutting('water', 2))).toBeUndefined();
  });

  it('does not recommend a method that mostly fails', () => {
    expect(
      getBestMethod(buildPottedCutting('water', 1), buildFailedCutting('water', 2)),
    ).toBeUndefined();
  });
});

describe('estimateRootingTime', () => {
  const plant = createPlant(buildPottedCutting('water', 4, 10), buildPottedCutting('soil', 3, 20));

  it('uses the history of the same method', () => {
    expect(estimateRootingTime(plant, 'soil')).toEqual({
      method: 'soil',
      dayCount: 20,
      sampleSize: 3,
    });
  });

  it('uses the history of all methods for an untried method', () => {
    expect(estimateRootingTime(plant, 'leca')).toEqual({
      method: null,
      dayCount: 10,
      sampleSize: 7,
    });
  });

  it('returns null with two results', () => {
    expect(estimateRootingTime(createPlant(buildPottedCutting('water', 2)), 'water')).toBeNull();
  });
});

describe('compareRootingSpeed', () => {
  it('returns null when two methods tie for the fastest', () => {
    const plant = createPlant(
      buildPottedCutting('water', 3),
      buildPottedCutting('soil', 3),
      buildPottedCutting('leca', 3, 20),
    );

    expect(compareRootingSpeed(plant)).toBeNull();
  });

  it('returns null when only one method has three results', () => {
    expect(
      compareRootingSpeed(
        createPlant(buildPottedCutting('water', 9), buildPottedCutting('soil', 2, 20)),
      ),
    ).toBeNull();
  });
});

describe('isAwaitingRoots', () => {
  it('is true for an active cutting without roots', () => {
    expect(isAwaitingRoots(buildCutting({}))).toBe(true);
  });

  it('is false after first roots', () => {
    expect(isAwaitingRoots(buildCutting({}, createRootsStep(5)))).toBe(false);
  });

  it('is false for an archived cutting', () => {
    expect(isAwaitingRoots(buildFailedCutting('water', 1))).toBe(false);
  });
});
