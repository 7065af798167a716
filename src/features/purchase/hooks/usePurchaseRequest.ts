import { useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import {
  buyUnlock,
  restorePurchase,
  type BuyResult,
  type RestoreResult,
} from '../../../store/purchase/purchaseThunks';

export type PurchaseStatus = 'idle' | 'buying' | 'restoring' | BuyResult | RestoreResult;

/** Runs Buy or Restore, and keeps the status of the latest request. */
export function usePurchaseRequest() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  return {
    status,
    isBusy: status === 'buying' || status === 'restoring',
    startPurchase: () => {
      setStatus('buying');
      void dispatch(buyUnlock()).then(setStatus);
    },
    startRestore: () => {
      setStatus('restoring');
      void dispatch(restorePurchase()).then(setStatus);
    },
  };
}
