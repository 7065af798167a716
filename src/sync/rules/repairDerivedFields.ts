import type { CuttingEvent, LibraryRecord } from '../../domain/records';
import { recomputeDueDate } from '../../domain/reminderSchedule';
import { getStageAt } from '../../domain/stages';

/**
 * The winner of two concurrent edits was written without the loser's events, which both devices
 * keep. Returns it with its stage or due date recomputed from `events`, or null if they agree.
 */
export function repairDerivedFields(
  winner: LibraryRecord,
  loser: LibraryRecord,
  events: readonly CuttingEvent[],
): LibraryRecord | null {
  if ('stage' in winner && 'stage' in loser) {
    const stage = getStageAt(events, Infinity);
    return stage !== winner.stage && stage === loser.stage ? { ...winner, stage } : null;
  }
  if ('nextDueDate' in winner && 'nextDueDate' in loser) {
    const recomputed = recomputeDueDate(winner, events);
    // A due date that is later than the recomputed one is a snooze.
    const isOutdated =
      winner.nextDueDate !== loser.nextDueDate && winner.nextDueDate < recomputed.nextDueDate;
    return isOutdated ? recomputed : null;
  }
  return null;
}
