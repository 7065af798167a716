import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { StoredAggregate } from '../../domain/aggregate';

export type LoadStatus = 'loading' | 'loaded' | 'failed' | 'unsupported_format';

export interface LibraryState {
  /** True once the documents and the active cuttings are loaded. */
  isOpen: boolean;
  /** The status of the whole library, archived cuttings included. */
  loadStatus: LoadStatus;
  deviceId: string;
  quarantineCount: number;
  /** An array, because copying one for each write is far cheaper than copying a keyed object. */
  aggregates: readonly StoredAggregate[];
  indexById: ReadonlyMap<string, number>;
}

export const libraryStatusChanged =
  createAction<Partial<Omit<LibraryState, 'aggregates' | 'indexById'>>>('library/statusChanged');
export const aggregatesStored = createAction<readonly StoredAggregate[]>(
  'library/aggregatesStored',
);
export const libraryCleared = createAction('library/cleared');

const INITIAL_STATE: LibraryState = {
  isOpen: false,
  loadStatus: 'loading',
  deviceId: '',
  quarantineCount: 0,
  aggregates: [],
  indexById: new Map(),
};

function upsertAggregates(state: LibraryState, updates: readonly StoredAggregate[]): LibraryState {
  const aggregates = state.aggregates.slice();
  const additions: StoredAggregate[] = [];
  for (const update of updates) {
    const index = state.indexById.get(update.id);
    if (index === undefined) {
      additions.push(update);
    } else {
      aggregates[index] = update;
    }
  }
  if (additions.length === 0) {
    return { ...state, aggregates };
  }
  const indexById = new Map(state.indexById);
  for (const addition of additions) {
    indexById.set(addition.id, aggregates.length);
    aggregates.push(addition);
  }
  return { ...state, aggregates, indexById };
}

/** A plain reducer: Immer would traverse and freeze every record of the library. */
export function libraryReducer(state = INITIAL_STATE, action: UnknownAction): LibraryState {
  if (aggregatesStored.match(action)) {
    return upsertAggregates(state, action.payload);
  }
  if (libraryStatusChanged.match(action)) {
    return { ...state, ...action.payload };
  }
  if (libraryCleared.match(action)) {
    return { ...state, aggregates: [], indexById: new Map(), quarantineCount: 0 };
  }
  return state;
}
