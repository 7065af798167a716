import type { OutcomeDetails } from '../../../../domain/archiveActions';
import { logEvent, type QuickLogType } from '../../../../domain/eventActions';
import { isLive, type Cutting, type CuttingEvent } from '../../../../domain/records';
import { i18n } from '../../../../i18n/i18n';
import { runUndoableAction } from '../../../../store/feedback/undoThunks';
import {
  commitCuttingAction,
  type CommitResult,
  type CommitThunk,
} from '../../../../store/library/commitAction';
import { archiveCutting, deleteEvent } from '../../../../store/library/cuttingThunks';
import { getEventName } from './eventLabels';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Logs an event with Undo. The second tap of a double tap changes nothing. */
export function quickLogEvent(
  cuttingId: string,
  type: QuickLogType,
  note: string | null = null,
): CommitThunk {
  const action = commitCuttingAction(cuttingId, (aggregate, context) => {
    const lastEvent = aggregate.events.at(-1);
    const isDoubleTap =
      lastEvent?.type === type &&
      lastEvent.note === note &&
      isLive(lastEvent) &&
      Math.abs(context.now - lastEvent.at) < DOUBLE_TAP_INTERVAL_MS;
    return isDoubleTap ? {} : logEvent(aggregate, { type, note }, context);
  });
  return runUndoableAction(action, i18n.t('taskLogged', { task: i18n.t(`eventType.${type}`) }));
}

export function deleteEventWithUndo(event: CuttingEvent): CommitThunk {
  return runUndoableAction(
    deleteEvent(event.cuttingId, event.id),
    i18n.t('history.deleted', { ns: 'cuttingDetail', name: getEventName(i18n.t, event) }),
  );
}

/** Archives `quantity` cuttings of a batch, or all of them by default. */
export function archiveWithUndo(
  cutting: Cutting,
  details: OutcomeDetails & { quantity?: number },
  earlierResult?: CommitResult,
): CommitThunk {
  const { outcome, quantity = cutting.quantity } = details;
  const message =
    quantity < cutting.quantity
      ? i18n.t('archive.split', { ns: 'cuttingDetail', quantity, total: cutting.quantity })
      : i18n.t(`archive.done.${outcome}`, { ns: 'cuttingDetail' });
  return runUndoableAction(archiveCutting(cutting.id, details), message, earlierResult);
}
