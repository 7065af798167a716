import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/calendar';
import { useFormatters } from '../../../shared/format/useFormatters';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { selectToday } from '../../../store/clock/clockSlice';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { editCutting } from '../../../store/library/cuttingThunks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { startDateOfferChanged } from '../../../store/photos/photosSlice';
import { selectOfferedStartDate } from '../../../store/photos/startDateOffer';

/** Offers to move the start date to that of a photo taken before it. */
export function StartDateSheet({ cuttingId }: { cuttingId: string }) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const { formatShortDate } = useFormatters();
  const isFocused = useIsFocused();
  const today = useAppSelector(selectToday);
  const offeredDate = useAppSelector(state => selectOfferedStartDate(state, cuttingId));
  const cutting = useAppSelector(state => selectAggregate(state, cuttingId)?.cutting);

  if (!offeredDate || !cutting) {
    return null;
  }

  async function moveStartDate(startDate: CalendarDate): Promise<void> {
    const action = editCutting(cuttingId, { startDate });
    const { status } = await dispatch(runUndoableAction(action, t('startDate.moved')));
    if (status === 'saved') {
      dispatch(startDateOfferChanged(null));
    }
  }

  const photoDateText = formatShortDate(offeredDate, today);
  const startDateText = formatShortDate(cutting.startDate, today);
  return (
    <ConfirmSheet
      isOpen={isFocused}
      title={t('startDate.title')}
      message={t('startDate.message', { photoDate: photoDateText, startDate: startDateText })}
      confirmLabel={t('startDate.move', { date: photoDateText })}
      cancelLabel={t('startDate.keep', { date: startDateText })}
      onConfirm={() => void moveStartDate(offeredDate)}
      onClose={() => dispatch(startDateOfferChanged(null))}
    />
  );
}
