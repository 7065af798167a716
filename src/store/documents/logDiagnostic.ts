import type { AppThunk } from '../types';
import { documentsChanged } from './documentsSlice';

const MAX_ENTRY_COUNT = 100;

/** Appends `code` to the diagnostics log. `code` must be a constant, never user text or an id. */
export function logDiagnostic(code: string): AppThunk {
  return (dispatch, getState, { connection, services }) => {
    const entry = { at: services.clock.getNow(), code };
    const entries = [...getState().documents.diagnostics.entries, entry].slice(-MAX_ENTRY_COUNT);
    // The entry is kept in memory first, because a failed write is among the things it records.
    dispatch(documentsChanged({ diagnostics: { entries } }));
    if (getState().library.isOpen) {
      connection
        .runExclusive(database =>
          database.writeDocument('diagnostics', getState().documents.diagnostics),
        )
        .catch(() => {});
    }
  };
}
