import type { OwnedResult, RestoreResult } from '../../../../modules/store-billing/src/types';
import { selectEntitlement, storePurchase } from '../../../entities/entitlement';
import type { StoreThunk } from '../../../store/createStore';

export type PurchaseOutcome = RestoreResult['status'] | 'not-stored';

/** Unlocks Pro for an owned result, and changes nothing for any other. */
export function applyBillingResult(result: RestoreResult): StoreThunk<PurchaseOutcome> {
  return async (dispatch) =>
    result.status === 'owned' ? dispatch(deliverPurchase(result)) : result.status;
}

/** The store hears of the delivery only once it is stored, and until then reports it again. */
function deliverPurchase({ receipt }: OwnedResult): StoreThunk<PurchaseOutcome> {
  return async (dispatch, getState, { billing }) => {
    try {
      const isStored = selectEntitlement(getState()).purchaseReceipt === receipt;
      if (!isStored) await dispatch(storePurchase(receipt));
    } catch {
      return 'not-stored';
    }
    await billing.finishPurchase(receipt);
    return 'owned';
  };
}
