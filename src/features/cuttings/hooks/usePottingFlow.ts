import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CuttingAggregate } from '../../../domain/aggregate';
import { pauseRootingReminders as getPausedReminders } from '../../../domain/cuttingActions';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../store/hooks';
import type { CommitResult } from '../../../store/library/commitAction';
import { pauseRootingReminders } from '../../../store/library/cuttingThunks';
import { archiveWithUndo, quickLogEvent } from '../components/detail/detailThunks';

type PottingStep = { name: 'quantity' } | { name: 'offer'; logResult: CommitResult } | null;

export type PottingFlow = ReturnType<typeof usePottingFlow>;

/** The steps behind "Potted up": a batch's quantity, the event, and the offer to archive. */
export function usePottingFlow(aggregate: CuttingAggregate) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<PottingStep>(null);
  const [isArchiving, setIsArchiving] = useState(false);
  const { cutting } = aggregate;
  const logResult = step?.name === 'offer' ? step.logResult : undefined;
  const hasRootingReminders = Boolean(getPausedReminders(aggregate).reminders?.length);

  /** `result` is the move to the Potted stage, which one Undo reverts with the user's answer. */
  function offerArchiving(result: CommitResult) {
    if (result.changes.length > 0) {
      setStep({ name: 'offer', logResult: result });
    }
  }

  async function logPotting() {
    offerArchiving(await dispatch(quickLogEvent(cutting.id, 'potted')));
  }

  async function archiveAsPotted(quantity?: number) {
    const details = { outcome: 'potted', failureReason: null, quantity } as const;
    setIsArchiving(true);
    const { status } = await dispatch(archiveWithUndo(cutting, details, logResult));
    setIsArchiving(false);
    if (status === 'saved') {
      setStep(null);
    }
  }

  function declineArchiving() {
    const message = hasRootingReminders
      ? t('potting.paused')
      : t('common:taskLogged', { task: t('common:eventType.potted') });
    // Closes even if the write fails, since this also handles the sheet's dismissal.
    setStep(null);
    void dispatch(runUndoableAction(pauseRootingReminders(cutting.id), message, logResult));
  }

  return {
    stepName: step?.name,
    isArchiving,
    hasRootingReminders,
    startPotting: () => (cutting.quantity > 1 ? setStep({ name: 'quantity' }) : void logPotting()),
    cancelPotting: () => setStep(null),
    submitQuantity: (quantity: number) =>
      quantity < cutting.quantity ? archiveAsPotted(quantity) : logPotting(),
    offerArchiving,
    archiveAsPotted,
    declineArchiving,
  };
}
