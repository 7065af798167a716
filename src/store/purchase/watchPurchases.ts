import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import { upgradeSheetClosed } from '../feedback/feedbackSlice';
import type { AppThunk } from '../types';
import { watchSelector } from '../watchSelector';
import { selectIsUnlocked } from './purchaseSelectors';
import { applyOwnership, refreshOwnership } from './purchaseThunks';

/** Follows the store's ownership: at launch, on resume, and when the store reports a change. */
export function watchPurchases(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { billing, device } }) => {
    let resolveLibraryOpened = () => {};
    // The entitlement cannot be written before the stored one is loaded.
    const libraryOpened = new Promise<void>(resolve => {
      resolveLibraryOpened = resolve;
    });

    function dispatchWhenOpen(thunk: AppThunk<Promise<unknown>>): void {
      void libraryOpened.then(() => dispatch(thunk));
    }

    dispatchWhenOpen(refreshOwnership());
    return combineUnsubscribes([
      device.subscribeToResume(() => dispatchWhenOpen(refreshOwnership())),
      billing.subscribeToPurchases(ownership => dispatchWhenOpen(applyOwnership(ownership))),
      dispatch(
        watchSelector(
          state => state.library.isOpen,
          isOpen => isOpen && resolveLibraryOpened(),
        ),
      ),
      dispatch(
        watchSelector(selectIsUnlocked, isUnlocked => isUnlocked && dispatch(upgradeSheetClosed())),
      ),
    ]);
  };
}
