import type { CuttingAggregate } from './aggregate';
import { memoizeByReference } from './memoizeByReference';
import type { Cutting, Method, Outcome, Stage } from './records';
import { normalizeText } from './text';

/** A null field matches every cutting. */
export interface CuttingFilter {
  query: string;
  method: Method | null;
  stage: Stage | null;
  location: string | null;
  outcome: Outcome | null;
}

export const EMPTY_FILTER: CuttingFilter = {
  query: '',
  method: null,
  stage: null,
  location: null,
  outcome: null,
};

export const getSearchText = memoizeByReference(
  ({ parentPlant, label, location, notes }: Cutting) =>
    normalizeText([parentPlant, label, location, notes].join(' ')),
);

/** Equal for locations that differ only in case, accents or spacing; empty without a location. */
export const getLocationKey = memoizeByReference(({ location }: Cutting) =>
  normalizeText(location ?? ''),
);

export function isFilterEmpty({ query, ...fields }: CuttingFilter): boolean {
  return normalizeText(query) === '' && Object.values(fields).every(value => value === null);
}

/** Keeps the cuttings that match every field of `filter` and contain every word of its `query`. */
export function filterCuttings(
  aggregates: readonly CuttingAggregate[],
  { query, method, stage, location, outcome }: CuttingFilter,
): CuttingAggregate[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  const locationKey = location === null ? null : normalizeText(location);
  return aggregates.filter(
    ({ cutting }) =>
      (method === null || cutting.method === method) &&
      (stage === null || cutting.stage === stage) &&
      (outcome === null || (cutting.outcome ?? 'none') === outcome) &&
      (locationKey === null || getLocationKey(cutting) === locationKey) &&
      words.every(word => getSearchText(cutting).includes(word)),
  );
}

/** Returns each location once, in its first spelling, ordered by its normalized form. */
export function listLocations(aggregates: readonly CuttingAggregate[]): string[] {
  const locationByKey = new Map<string, string>();
  for (const { cutting } of aggregates) {
    if (cutting.location && !locationByKey.has(getLocationKey(cutting))) {
      locationByKey.set(getLocationKey(cutting), cutting.location);
    }
  }
  return [...locationByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, location]) => location);
}
