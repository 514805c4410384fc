import { readOutcomes } from './outcomeStorage';
import type { Billing, RestoreResult } from '../../modules/store-billing/src/types';

const STORE_DELAY_MS = 400;
const SLOW_STORE_DELAY_MS = 20_000;

async function readOutcomesAfterDelay() {
  const outcomes = await readOutcomes();
  const delayMs = outcomes.store === 'slow' ? SLOW_STORE_DELAY_MS : STORE_DELAY_MS;
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  return outcomes;
}

function createResult<Status extends Exclude<RestoreResult['status'], 'owned'>>(
  status: Status | 'owned',
) {
  return status === 'owned' ? ({ status: 'owned', receipt: 'dev-receipt' } as const) : { status };
}

/** Answers with the outcomes chosen in the dev panel. */
export const standInBilling: Billing = {
  async getProduct() {
    const { store } = await readOutcomesAfterDelay();
    const isAvailable = store === 'available' || store === 'slow';
    return isAvailable ? { status: 'available', displayPrice: '€49.99' } : { status: store };
  },
  buy: async () => createResult((await readOutcomesAfterDelay()).purchase),
  restore: async () => createResult((await readOutcomesAfterDelay()).restore),
  readPurchase: async () => createResult((await readOutcomesAfterDelay()).purchaseAtLaunch),
  finishPurchase: async () => undefined,
  subscribeToPurchases: () => () => undefined,
};
