import * as archiveActions from '../../domain/archiveActions';
import * as cuttingActions from '../../domain/cuttingActions';
import * as defaultReminders from '../../domain/defaultReminders';
import * as eventActions from '../../domain/eventActions';
import { selectPreferences } from '../documents/documentThunks';
import {
  commitAction,
  commitCuttingAction,
  createCuttingThunk,
  type CommitThunk,
} from './commitAction';
import { selectAggregate } from './librarySelectors';

export const editCutting = createCuttingThunk(cuttingActions.editCutting);
export const archiveCutting = createCuttingThunk(archiveActions.archiveCutting);
export const correctOutcome = createCuttingThunk(archiveActions.correctOutcome);
export const logEvent = createCuttingThunk(eventActions.logEvent);
export const changeStage = createCuttingThunk(eventActions.changeStage);
export const editEvent = createCuttingThunk(eventActions.editEvent);
export const deleteEvent = createCuttingThunk(eventActions.deleteEvent);
export const deletePhoto = createCuttingThunk(eventActions.deletePhoto);

/** The caller chooses `newCutting.id`, so a repeated call creates one cutting. */
export function createCutting(newCutting: cuttingActions.NewCutting): CommitThunk {
  return commitAction((context, state) =>
    selectAggregate(state, newCutting.id) ? {} : cuttingActions.createCutting(newCutting, context),
  );
}

export function unarchiveCutting(cuttingId: string): CommitThunk {
  return commitCuttingAction(cuttingId, archiveActions.unarchiveCutting);
}

export function deleteCutting(cuttingId: string): CommitThunk {
  return commitCuttingAction(cuttingId, cuttingActions.deleteCutting);
}

export function pauseRootingReminders(cuttingId: string): CommitThunk {
  return commitCuttingAction(cuttingId, cuttingActions.pauseRootingReminders);
}

export function applyDefaultReminders(cuttingId: string): CommitThunk {
  return commitCuttingAction(cuttingId, (aggregate, context, state) =>
    defaultReminders.applyDefaultReminders(
      aggregate,
      selectPreferences(state).defaultReminderTime,
      context,
    ),
  );
}
