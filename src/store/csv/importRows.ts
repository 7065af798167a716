import { mergeRecordSets } from '../../domain/aggregate';
import {
  createImportedRecords,
  planImport,
  type ImportOptions,
  type ImportPlan,
} from '../../domain/csv/importActions';
import type { ParsedRow } from '../../domain/csv/parseRow';
import { commitAction, type CommitThunk } from '../library/commitAction';
import { createAggregateGetter } from '../library/librarySelectors';
import { waitForLibrary } from '../library/waitForLibrary';
import { selectRemainingActiveSlots } from '../purchase/purchaseSelectors';
import type { AppThunk, RootState } from '../types';
import { yieldToEventLoop } from '../yieldToEventLoop';

const ROWS_PER_WRITE = 10;

export interface ImportJob {
  /** Aborting stops the import after the current write. */
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ImportResult {
  /** False when a write failed or the job was aborted. Importing again adds the rest. */
  isComplete: boolean;
  addedCount: number;
}

export function selectImportPlan(
  state: RootState,
  rows: readonly ParsedRow[],
  restoresDeleted: boolean,
): ImportPlan {
  const activeSlotCount = selectRemainingActiveSlots(state);
  return planImport(rows, createAggregateGetter(state), activeSlotCount, restoresDeleted);
}

/** Plans again with writes locked, because sync may have added cuttings since the preview. */
function commitRows(rows: readonly ParsedRow[], options: ImportOptions): CommitThunk {
  return commitAction((context, state) =>
    mergeRecordSets(
      selectImportPlan(state, rows, options.restoresDeleted).new.flatMap(({ cutting }) =>
        cutting ? [createImportedRecords(cutting, options, context)] : [],
      ),
    ),
  );
}

/** Adds the new rows in small atomic writes. Rejects when the library cannot be loaded. */
export function importRows(
  rows: readonly ParsedRow[],
  options: ImportOptions,
  { signal, onProgress }: ImportJob = {},
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    await dispatch(waitForLibrary());
    const newRows = selectImportPlan(getState(), rows, options.restoresDeleted).new;
    let addedCount = 0;
    for (let startIndex = 0; startIndex < newRows.length; startIndex += ROWS_PER_WRITE) {
      onProgress?.(startIndex / newRows.length);
      await yieldToEventLoop();
      if (signal?.aborted) {
        return { isComplete: false, addedCount };
      }
      const chunk = newRows.slice(startIndex, startIndex + ROWS_PER_WRITE);
      const { status, changes } = await dispatch(commitRows(chunk, options));
      if (status !== 'saved') {
        return { isComplete: false, addedCount };
      }
      addedCount += changes.filter(({ collection }) => collection === 'cuttings').length;
    }
    return { isComplete: true, addedCount };
  };
}
