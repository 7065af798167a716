import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { StoredAggregate } from '../../domain/aggregate';
import { EMPTY_AGGREGATE_INDEX, upsertAggregates, type AggregateIndex } from './aggregateIndex';

export type LoadStatus = 'loading' | 'loaded' | 'failed' | 'unsupported_format';

export interface LibraryState extends AggregateIndex {
  /** True once the documents and the active cuttings are loaded. */
  isOpen: boolean;
  /** The status of the whole library, archived cuttings included. */
  loadStatus: LoadStatus;
  deviceId: string;
  quarantineCount: number;
}

export const libraryStatusChanged =
  createAction<Partial<Omit<LibraryState, keyof AggregateIndex>>>('library/statusChanged');
export const aggregatesStored = createAction<readonly StoredAggregate[]>(
  'library/aggregatesStored',
);
export const libraryCleared = createAction('library/cleared');

const INITIAL_STATE: LibraryState = {
  isOpen: false,
  loadStatus: 'loading',
  deviceId: '',
  quarantineCount: 0,
  ...EMPTY_AGGREGATE_INDEX,
};

/** A plain reducer: Immer would traverse and freeze every record of the library. */
export function libraryReducer(state = INITIAL_STATE, action: UnknownAction): LibraryState {
  if (aggregatesStored.match(action)) {
    return { ...state, ...upsertAggregates(state, action.payload) };
  }
  if (libraryStatusChanged.match(action)) {
    return { ...state, ...action.payload };
  }
  if (libraryCleared.match(action)) {
    return { ...state, ...EMPTY_AGGREGATE_INDEX, quarantineCount: 0 };
  }
  return state;
}
