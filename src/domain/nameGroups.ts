import type { CuttingAggregate } from './aggregate';
import { normalizeText } from './text';

/** The cuttings that share a plant name or a location, regardless of case, accents and spacing. */
export interface NameGroup {
  /** The normalized name. */
  key: string;
  /** The spelling on the most recently created cutting. */
  name: string;
  lastCreatedAt: number;
  aggregates: CuttingAggregate[];
}

/** Returns the groups by `key`. Cuttings whose `field` is null belong to none. */
export function groupByName(
  aggregates: readonly CuttingAggregate[],
  field: 'parentPlant' | 'location',
): Map<string, NameGroup> {
  const groupByKey = new Map<string, NameGroup>();
  // Names repeat, so each distinct spelling is normalized once.
  const keyByName = new Map<string, string>();

  for (const aggregate of aggregates) {
    const { [field]: name, createdAt } = aggregate.cutting;
    if (name === null) {
      continue;
    }
    const key = keyByName.get(name) ?? normalizeText(name);
    keyByName.set(name, key);
    const group = groupByKey.get(key) ?? { key, name, lastCreatedAt: createdAt, aggregates: [] };
    groupByKey.set(key, group);
    group.aggregates.push(aggregate);
    if (createdAt > group.lastCreatedAt) {
      group.name = name;
      group.lastCreatedAt = createdAt;
    }
  }
  return groupByKey;
}
