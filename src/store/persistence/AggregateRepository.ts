import { isActive, isEmptyAggregate, type StoredAggregate } from '../../domain/aggregate';
import {
  decodeAggregate,
  encodeAggregate,
  parseHead,
  parsePages,
  type Head,
  type Page,
} from './aggregateCodec';
import type { Quarantine } from './Quarantine';
import { getKeySuffixes, KEY_PREFIXES } from './storageKeys';
import type { StorageEntry, TransactionalStorage } from './TransactionalStorage';

/**
 * Stores each aggregate as a head and its pages. New pages are written before the head that names
 * them, so the head's write is the commit point. Callers must not overlap calls.
 */
export class AggregateRepository {
  private readonly unloadedIds: Set<string>;
  private readonly activeHintIds: Set<string>;
  private readonly pageKeysAtOpen: readonly string[];
  private readonly pagesById = new Map<string, Page[]>();

  constructor(
    private readonly storage: TransactionalStorage,
    private readonly quarantine: Quarantine,
    storedKeys: readonly string[],
  ) {
    this.unloadedIds = new Set(getKeySuffixes(storedKeys, KEY_PREFIXES.head));
    this.activeHintIds = new Set(getKeySuffixes(storedKeys, KEY_PREFIXES.activeHint));
    this.pageKeysAtOpen = storedKeys.filter(key => key.startsWith(KEY_PREFIXES.page));
  }

  /** Loads every active aggregate, and any whose hint outlived a kill. */
  loadActiveAggregates(): Promise<StoredAggregate[]> {
    return this.loadAggregates([...this.activeHintIds].filter(id => this.unloadedIds.has(id)));
  }

  hasUnloadedAggregates(): boolean {
    return this.unloadedIds.size > 0;
  }

  loadNextBatch(batchSize: number): Promise<StoredAggregate[]> {
    return this.loadAggregates([...this.unloadedIds].slice(0, batchSize));
  }

  /** Removes pages left by interrupted writes. Call it once every aggregate is loaded. */
  removeOrphanPages(): Promise<void> {
    const usedKeys = new Set([...this.pagesById.values()].flat().map(page => page.key));
    return this.storage.remove(this.pageKeysAtOpen.filter(key => !usedKeys.has(key)));
  }

  /** Stores all of `aggregates` or none. An empty aggregate is removed. */
  async save(aggregates: readonly StoredAggregate[]): Promise<void> {
    const unloadedAggregate = aggregates.find(({ id }) => this.unloadedIds.has(id));
    if (unloadedAggregate) {
      throw new Error(`Cannot save aggregate ${unloadedAggregate.id} before it is loaded`);
    }
    const writes = aggregates.map(aggregate => ({
      aggregate,
      ...encodeAggregate(aggregate, this.pagesById.get(aggregate.id) ?? []),
    }));
    const activatedIds = aggregates
      .filter(isActive)
      .map(({ id }) => id)
      .filter(id => !this.activeHintIds.has(id));

    await this.storage.write([
      ...writes.flatMap(write => write.newPageEntries),
      ...activatedIds.map((id): StorageEntry => [KEY_PREFIXES.activeHint + id, '1']),
    ]);
    activatedIds.forEach(id => this.activeHintIds.add(id));
    await this.storage.writeAtomically(writes.map(write => write.headEntry));

    const obsoleteKeys: string[] = [];
    for (const { aggregate, pages, headEntry, obsoletePageKeys } of writes) {
      const { id } = aggregate;
      this.pagesById.set(id, pages);
      obsoleteKeys.push(...obsoletePageKeys);
      if (isEmptyAggregate(aggregate)) {
        obsoleteKeys.push(headEntry[0]);
      }
      if (!isActive(aggregate) && this.activeHintIds.delete(id)) {
        obsoleteKeys.push(KEY_PREFIXES.activeHint + id);
      }
    }
    // The write is durable, and a key that cannot be removed changes no loaded data.
    await this.storage.remove(obsoleteKeys).catch(() => {});
  }

  private async loadAggregates(ids: readonly string[]): Promise<StoredAggregate[]> {
    const headValues = await this.storage.read(ids.map(id => KEY_PREFIXES.head + id));
    const heads = ids.map(id => ({ id, head: parseHead(headValues.get(KEY_PREFIXES.head + id)) }));
    const pageValues = await this.storage.read(
      heads.flatMap(({ head }) => head?.pages.map(page => page.key) ?? []),
    );

    const aggregates: StoredAggregate[] = [];
    for (const { id, head } of heads) {
      if (!head) {
        await this.quarantineAggregate(id);
        continue;
      }
      const pages = parsePages(head, pageValues);
      this.pagesById.set(id, pages);
      const aggregate = decodeAggregate(id, head, pages);
      aggregates.push(aggregate);
      if (pages.length < head.pages.length) {
        await this.quarantinePages(aggregate, head, pages);
      }
    }
    ids.forEach(id => this.unloadedIds.delete(id));
    return aggregates;
  }

  private quarantineAggregate(id: string): Promise<void> {
    const pageKeys = this.pageKeysAtOpen.filter(key => key.startsWith(KEY_PREFIXES.page + id));
    return this.quarantine.moveValues([KEY_PREFIXES.head + id, ...pageKeys]);
  }

  /** Copies the unreadable pages aside, and rewrites the head without them. */
  private async quarantinePages(
    aggregate: StoredAggregate,
    head: Head,
    readablePages: Page[],
  ): Promise<void> {
    const readableKeys = readablePages.map(page => page.key);
    await this.quarantine.copyValues(
      head.pages.map(page => page.key).filter(key => !readableKeys.includes(key)),
    );
    await this.storage.write([encodeAggregate(aggregate, readablePages).headEntry]);
  }
}
