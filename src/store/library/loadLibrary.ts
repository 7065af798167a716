import { DOCUMENT_SCHEMAS, documentsChanged } from '../documents/documentsSlice';
import { logDiagnostic } from '../documents/logDiagnostic';
import { UnsupportedFormatError, type LocalDatabase } from '../persistence/LocalDatabase';
import type { AppThunk } from '../types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { aggregatesStored, libraryCleared, libraryStatusChanged } from './librarySlice';

/** Aggregates parsed between two yields to the UI. */
const LOAD_BATCH_SIZE = 100;

function loadActiveData(database: LocalDatabase): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    for (const [name, schema] of Object.entries(DOCUMENT_SCHEMAS)) {
      const document = await database.readDocument<object>(name, schema);
      if (document) {
        dispatch(documentsChanged({ [name]: document }));
      }
    }
    const deviceId = await services.device.getDeviceId();
    dispatch(aggregatesStored(await database.aggregates.loadActiveAggregates()));
    dispatch(libraryStatusChanged({ isOpen: true, deviceId }));
  };
}

/** Resolves to true once nothing is left to load. */
function loadNextStep(database: LocalDatabase): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!getState().library.isOpen) {
      await dispatch(loadActiveData(database));
    } else {
      dispatch(aggregatesStored(await database.aggregates.loadNextBatch(LOAD_BATCH_SIZE)));
    }
    if (database.aggregates.hasUnloadedAggregates()) {
      return false;
    }
    // Orphan pages are harmless, so a failure to remove them does not fail the load.
    await database.aggregates.removeOrphanPages().catch(() => {});
    dispatch(
      libraryStatusChanged({
        loadStatus: 'loaded',
        quarantineCount: database.quarantine.incidentCount,
      }),
    );
    return true;
  };
}

/** Loads the active cuttings, then the rest in batches. After a failure, a new call resumes. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connection }) => {
    dispatch(libraryStatusChanged({ loadStatus: 'loading' }));
    try {
      while (!(await connection.runExclusive(database => dispatch(loadNextStep(database))))) {
        await yieldToEventLoop();
      }
    } catch (error) {
      const loadStatus = error instanceof UnsupportedFormatError ? 'unsupported_format' : 'failed';
      dispatch(libraryStatusChanged({ loadStatus }));
      dispatch(logDiagnostic(`storage/load_${loadStatus}`));
    }
  };
}

/** Removes every record from this device without tombstones. Rejects when storage fails. */
export function clearLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { connection }) => {
    try {
      await connection.runExclusive(database =>
        database.removeLibrary().finally(() => {
          connection.reset();
          dispatch(libraryCleared());
          dispatch(libraryStatusChanged({ loadStatus: 'loading' }));
        }),
      );
    } finally {
      // Shows whatever a failed removal left in storage.
      await dispatch(loadLibrary());
    }
  };
}
