import { useEffect } from 'react';

import { applyBillingResult } from './purchaseThunks';
import type { RestoreResult } from '../../../../modules/store-billing/src/types';
import { useServices } from '../../../shared/services/ServicesContext';
import { useStoreDispatch } from '../../../store/hooks';

/** Unlocks Pro for a purchase that completed while the app was closed, or completes later. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const dispatch = useStoreDispatch();
  useEffect(() => {
    const applyResult = (result: RestoreResult) => void dispatch(applyBillingResult(result));
    void billing.readPurchase().then(applyResult);
    return billing.subscribeToPurchases(applyResult);
  }, [billing, dispatch]);
}
