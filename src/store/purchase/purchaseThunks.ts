import { i18n } from '../../i18n/i18n';
import type { Ownership } from '../../services/Billing';
import { updateDocument } from '../documents/documentThunks';
import type { Documents } from '../documents/documentsSlice';
import { logDiagnostic } from '../documents/logDiagnostic';
import { showNotice } from '../feedback/feedbackThunks';
import type { AppThunk } from '../types';
import { selectIsUnlocked } from './purchaseSelectors';

type Entitlement = Documents['entitlement'];

export type BuyResult = 'purchased' | 'pending' | 'cancelled' | 'purchase_failed' | 'save_failed';
export type RestoreResult = 'restored' | 'nothing_to_restore' | 'restore_failed' | 'save_failed';

/** `not_owned` keeps the receipt, and does not replace a refund, which a store may stop listing. */
function toEntitlementUpdate(
  current: Entitlement,
  ownership: Ownership,
  now: number,
): Partial<Entitlement> {
  if (ownership.status !== 'not_owned') {
    return { ...ownership, verifiedAt: now };
  }
  return current.status === 'owned' ? { status: 'not_owned', verifiedAt: now } : {};
}

/**
 * Stores `ownership`, then finishes its purchase. Resolves to false when the write fails.
 * `entitlementBeforeRead` identifies a stale answer: it is ignored when a purchase or a refund was
 * stored while the store was being read.
 */
function storeOwnership(
  ownership: Ownership,
  entitlementBeforeRead?: Entitlement,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { billing, clock } }) => {
    const isStale = (current: Entitlement) =>
      entitlementBeforeRead !== undefined &&
      current !== entitlementBeforeRead &&
      current.status !== 'not_owned';
    try {
      await dispatch(
        updateDocument('entitlement', current =>
          isStale(current) ? {} : toEntitlementUpdate(current, ownership, clock.getNow()),
        ),
      );
    } catch {
      dispatch(logDiagnostic('purchase/save_failed'));
      return false;
    }
    if (ownership.status === 'owned') {
      // After a failure, the ownership read of the next launch or resume finishes it.
      billing
        .finishPurchase(ownership.purchase)
        .catch(() => dispatch(logDiagnostic('purchase/finish_failed')));
    }
    return true;
  };
}

/** Stores `ownership`, and thanks the user when that unlocks the app. */
export function applyOwnership(
  ownership: Ownership,
  entitlementBeforeRead?: Entitlement,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const wasUnlocked = selectIsUnlocked(getState());
    const isStored = await dispatch(storeOwnership(ownership, entitlementBeforeRead));
    if (!wasUnlocked && selectIsUnlocked(getState())) {
      dispatch(showNotice(i18n.t('purchase:result.purchased')));
    }
    return isStored;
  };
}

/** Reads ownership without a prompt. An unreachable store changes nothing. */
export function refreshOwnership(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { entitlement } = getState().documents;
    const ownership = await services.billing.getOwnership().catch(() => null);
    const isUnchanged = ownership?.status === 'not_owned' && entitlement.status !== 'owned';
    if (ownership && !isUnchanged) {
      await dispatch(applyOwnership(ownership, entitlement));
    }
  };
}

export function buyUnlock(): AppThunk<Promise<BuyResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.buy().catch(() => null);
    if (!result) {
      dispatch(logDiagnostic('purchase/buy_failed'));
      return 'purchase_failed';
    }
    if (result.status !== 'purchased') {
      return result.status;
    }
    const isStored = await dispatch(applyOwnership({ status: 'owned', purchase: result.purchase }));
    return isStored ? 'purchased' : 'save_failed';
  };
}

export function restorePurchase(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services }) => {
    const { entitlement } = getState().documents;
    const ownership = await services.billing.restore().catch(() => null);
    if (!ownership) {
      dispatch(logDiagnostic('purchase/restore_failed'));
      return 'restore_failed';
    }
    const isStored = await dispatch(storeOwnership(ownership, entitlement));
    if (ownership.status !== 'owned') {
      return 'nothing_to_restore';
    }
    if (!isStored) {
      return 'save_failed';
    }
    dispatch(showNotice(i18n.t('purchase:result.restored')));
    return 'restored';
  };
}
