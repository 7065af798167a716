import type { CalendarDate } from '../../domain/calendar';
import { findDateBeforeStart } from '../../domain/photoTimeline';
import { selectAggregate } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../types';
import { startDateOfferChanged } from './photosSlice';

/** Offers to move the start date if one of `photoIds` was taken before it. */
export function offerEarlierStartDate(cuttingId: string, photoIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const aggregate = selectAggregate(getState(), cuttingId);
    if (aggregate && findDateBeforeStart(aggregate, photoIds)) {
      dispatch(startDateOfferChanged({ cuttingId, photoIds }));
    }
  };
}

/** Derived from the records, so the offer ends when its photo is deleted or the start date moves. */
export function selectOfferedStartDate(state: RootState, cuttingId: string): CalendarDate | null {
  const offer = state.photos.startDateOffer;
  const aggregate = selectAggregate(state, cuttingId);
  return aggregate && offer?.cuttingId === cuttingId
    ? findDateBeforeStart(aggregate, offer.photoIds)
    : null;
}
