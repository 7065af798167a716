import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import {
  CHILD_COLLECTION_NAMES,
  type ChildCollectionName,
  type StoredAggregate,
} from '../../domain/aggregate';
import {
  cuttingSchema,
  type BaseRecord,
  type Cutting,
  type RecordByCollection,
} from '../../domain/records';
import { parseValue } from './parseValue';
import { KEY_PREFIXES } from './storageKeys';
import type { StorageEntry } from './TransactionalStorage';

/** Keeps a head, which holds less than one page of each collection, under 1 MB. */
export const PAGE_RECORD_COUNT = 100;

/** A stored page. Pages are immutable: a changed page is written under a new key. */
export interface Page {
  key: string;
  collection: ChildCollectionName;
  records: readonly BaseRecord[];
}

function hasRecordShape(value: Partial<BaseRecord> | null): boolean {
  return typeof value?.id === 'string' && typeof value.updatedAt === 'number';
}

// Records are validated in full before they are written. Repeating that for every event would
// dominate launch time, so lists get a structural check.
function isRecordList(value: unknown): boolean {
  return Array.isArray(value) && value.every(hasRecordShape);
}

function isPageReference(value: Partial<Page> | null): boolean {
  return (
    typeof value?.key === 'string' && CHILD_COLLECTION_NAMES.some(name => name === value.collection)
  );
}

export interface Head extends Record<ChildCollectionName, BaseRecord[]> {
  cutting: Cutting | null;
  pages: Omit<Page, 'records'>[];
}

/** A predicate, because `z.object` copies what it checks and a launch checks every head. */
function isHead(value: Partial<Head> | null): boolean {
  return (
    Array.isArray(value?.pages) &&
    value.pages.every(isPageReference) &&
    CHILD_COLLECTION_NAMES.every(name => isRecordList(value[name])) &&
    (value.cutting === null || cuttingSchema.safeParse(value.cutting).success)
  );
}

const recordListSchema = z.custom<BaseRecord[]>(isRecordList);
const headSchema = z.custom<Head>(isHead);

export function parseHead(value: string | undefined): Head | undefined {
  return parseValue(value, headSchema);
}

/** Returns the pages of `head` that are present in `valueByKey` and readable. */
export function parsePages(head: Head, valueByKey: ReadonlyMap<string, string>): Page[] {
  return head.pages.flatMap(page => {
    const records = parseValue(valueByKey.get(page.key), recordListSchema);
    return records ? [{ ...page, records }] : [];
  });
}

export function decodeAggregate(id: string, head: Head, pages: readonly Page[]): StoredAggregate {
  function joinRecords<Name extends ChildCollectionName>(collection: Name) {
    const pagedRecords = pages.flatMap(page =>
      page.collection === collection ? page.records : [],
    );
    return pagedRecords.concat(head[collection]) as RecordByCollection[Name][];
  }
  return {
    id,
    cutting: head.cutting,
    events: joinRecords('events'),
    photos: joinRecords('photos'),
    reminders: joinRecords('reminders'),
  };
}

/** Splits a collection into full pages, and reuses each of `storedPages` whose records are unchanged. */
function paginateCollection(
  aggregate: StoredAggregate,
  collection: ChildCollectionName,
  storedPages: readonly Page[],
): Page[] {
  const collectionPages = storedPages.filter(page => page.collection === collection);
  const pageCount = Math.floor(aggregate[collection].length / PAGE_RECORD_COUNT);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * PAGE_RECORD_COUNT;
    const records = aggregate[collection].slice(startIndex, startIndex + PAGE_RECORD_COUNT);
    const storedPage = collectionPages[pageIndex];
    return storedPage && records.every((record, index) => record === storedPage.records[index])
      ? storedPage
      : { key: `${KEY_PREFIXES.page}${aggregate.id}/${createUuid()}`, collection, records };
  });
}

function getUnpagedRecords(records: readonly BaseRecord[]): readonly BaseRecord[] {
  return records.slice(records.length - (records.length % PAGE_RECORD_COUNT));
}

export interface EncodedAggregate {
  headEntry: StorageEntry;
  pages: Page[];
  newPageEntries: StorageEntry[];
  obsoletePageKeys: string[];
}

export function encodeAggregate(
  aggregate: StoredAggregate,
  storedPages: readonly Page[],
): EncodedAggregate {
  const pages = CHILD_COLLECTION_NAMES.flatMap(collection =>
    paginateCollection(aggregate, collection, storedPages),
  );
  const head = {
    cutting: aggregate.cutting,
    pages: pages.map(({ key, collection }) => ({ key, collection })),
    events: getUnpagedRecords(aggregate.events),
    photos: getUnpagedRecords(aggregate.photos),
    reminders: getUnpagedRecords(aggregate.reminders),
  };
  return {
    headEntry: [KEY_PREFIXES.head + aggregate.id, JSON.stringify(head)],
    pages,
    newPageEntries: pages
      .filter(page => !storedPages.includes(page))
      .map(page => [page.key, JSON.stringify(page.records)]),
    obsoletePageKeys: storedPages.filter(page => !pages.includes(page)).map(page => page.key),
  };
}
