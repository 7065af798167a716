import { v4 as createUuid } from 'uuid';
import { TEST_NOW } from '../fakes/createFakeServices';
import {
  buildSampleAggregate,
  type SampleCutting,
  type SampleStep,
} from '../sampleData/buildSampleAggregate';
import type { CuttingAggregate } from '../../src/domain/aggregate';
import type { FailureReason, Outcome } from '../../src/domain/records';

export const TODAY = '2027-03-01';
export const CONTEXT = { now: TEST_NOW, deviceId: createUuid(), createId: () => createUuid() };

/** Builds a pothos in water that is on day 60 (started 2027-01-01), unless `options` differ. */
export function buildCutting(
  options: Partial<SampleCutting['details']> & { currentDay?: number },
  ...steps: SampleStep[]
): CuttingAggregate {
  const { currentDay = 60, ...details } = options;
  return buildSampleAggregate(
    { details: { parentPlant: 'Pothos', method: 'water', ...details }, currentDay, steps },
    CONTEXT,
  );
}

export function createRootsStep(day: number): SampleStep {
  return { day, type: 'first_roots' };
}

/** Archives the cutting on day 28. */
export function createArchiveStep(
  outcome: Outcome,
  failureReason: FailureReason | null = null,
): SampleStep {
  return { day: 28, type: 'archive', outcome, failureReason };
}
