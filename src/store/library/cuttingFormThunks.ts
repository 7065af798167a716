import { mergeRecordSets } from '../../domain/aggregate';
import { editCutting, type CuttingDetails } from '../../domain/cuttingActions';
import { applyDefaultReminders } from '../../domain/defaultReminders';
import { selectPreferences } from '../documents/documentThunks';
import { commitCuttingAction, type CommitThunk } from './commitAction';

/** Edits the cutting and applies its new method's default reminders in one atomic write. */
export function editCuttingWithReminders(
  cuttingId: string,
  details: Partial<CuttingDetails>,
): CommitThunk {
  return commitCuttingAction(cuttingId, (aggregate, context, state) => {
    const edit = editCutting(aggregate, details, context);
    const editedAggregate = { ...aggregate, cutting: { ...aggregate.cutting, ...details } };
    const { defaultReminderTime } = selectPreferences(state);
    return mergeRecordSets([
      edit,
      applyDefaultReminders(editedAggregate, defaultReminderTime, context),
    ]);
  });
}
