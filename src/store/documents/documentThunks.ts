import { reportSaveFailure } from '../feedback/feedbackThunks';
import type { AppThunk, RootState } from '../types';
import { documentsChanged, type DocumentName, type Documents } from './documentsSlice';
import type { Preferences } from './preferences';

type DocumentUpdate<Name extends DocumentName> = Partial<Documents[Name]>;

/** Stores the updated fields, then shows them. Rejects, and changes nothing, when the write fails. */
export function updateDocument<Name extends DocumentName>(
  name: Name,
  update: DocumentUpdate<Name> | ((current: Documents[Name]) => DocumentUpdate<Name>),
): AppThunk<Promise<void>> {
  return (dispatch, getState, { connection }) =>
    connection.runExclusive(async database => {
      const { documents, library } = getState();
      if (!library.isOpen) {
        throw new Error(`Cannot update document "${name}" before the stored documents are loaded`);
      }
      const current = documents[name];
      const document = { ...current, ...(typeof update === 'function' ? update(current) : update) };
      await database.writeDocument(name, document);
      dispatch(documentsChanged({ [name]: document }));
    });
}

/** Tells the user when the write fails. */
export function updatePreferences(update: Partial<Preferences>): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(updateDocument('preferences', update)).catch(() => dispatch(reportSaveFailure()));
}

export function selectPreferences(state: RootState): Preferences {
  return state.documents.preferences;
}
