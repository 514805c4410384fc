import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  getArInputsLeft,
  getCalculationCharge,
  purchaseSchema,
  usageSchema,
  type Entitlement,
  type Usage,
} from './entitlement';
import { createTaskQueue } from '../../../shared/async/createTaskQueue';
import { defineStoredRecord } from '../../../shared/database/storedRecord';
import type { Thunk } from '../../../shared/services/services';

type State = { entitlement: Entitlement };

// Separate records, so that damaged counters cannot take Pro away.
const usageRecord = defineStoredRecord('entitlement.usage', usageSchema);
const purchaseRecord = defineStoredRecord('entitlement.purchase', purchaseSchema);
const enqueueWrite = createTaskQueue();

const initialState: Entitlement = {
  isPro: false,
  purchaseReceipt: null,
  usage: { version: 1, trialsUsed: 0, arInputsUsed: 0, usedHashes: [] },
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    usageChanged(state, action: PayloadAction<Usage>) {
      state.usage = action.payload;
    },
    proUnlocked(state, action: PayloadAction<string | null>) {
      state.isPro = true;
      state.purchaseReceipt = action.payload;
    },
  },
});

const { usageChanged, proUnlocked } = entitlementSlice.actions;

export const selectEntitlement = (state: State) => state.entitlement;
export const selectIsPro = (state: State) => state.entitlement.isPro;

/** Resolves to the number of unreadable records. */
export function loadEntitlement(): Thunk<number> {
  return async (dispatch, _getState, { keyValueStore }) => {
    const [usage, purchase] = await Promise.all([
      usageRecord.read(keyValueStore),
      purchaseRecord.read(keyValueStore),
    ]);
    if (usage.status === 'read') dispatch(usageChanged(usage.value));
    if (purchase.status === 'read') dispatch(proUnlocked(purchase.value.purchaseReceipt));
    // Only a purchase writes this record, so an unreadable one still counts.
    if (purchase.status === 'unreadable') dispatch(proUnlocked(null));
    return [usage, purchase].filter((result) => result.status === 'unreadable').length;
  };
}

/** `getChanges` returns null when nothing is to be counted. */
function updateUsage(
  getChanges: (entitlement: Entitlement) => Partial<Usage> | null,
): Thunk<void, State> {
  return (dispatch, getState, { keyValueStore }) =>
    enqueueWrite(async () => {
      const entitlement = selectEntitlement(getState());
      const changes = getChanges(entitlement);
      if (changes === null) return;
      const usage = { ...entitlement.usage, ...changes };
      await usageRecord.write(keyValueStore, usage);
      dispatch(usageChanged(usage));
    });
}

/** Counts a finished calculation, unless it is free. */
export function consumeTrial(inputHash: string): Thunk<void, State> {
  return updateUsage((entitlement) => {
    if (getCalculationCharge(entitlement, inputHash) !== 'trial') return null;
    const { trialsUsed, usedHashes } = entitlement.usage;
    return { trialsUsed: trialsUsed + 1, usedHashes: [...usedHashes, inputHash] };
  });
}

/** Counts one AR input, unless it is free. */
export function consumeArInput(): Thunk<void, State> {
  return updateUsage((entitlement) =>
    entitlement.isPro || getArInputsLeft(entitlement) === 0
      ? null
      : { arInputsUsed: entitlement.usage.arInputsUsed + 1 },
  );
}

export function storePurchase(purchaseReceipt: string): Thunk<void> {
  return async (dispatch, _getState, { keyValueStore }) => {
    await purchaseRecord.write(keyValueStore, { version: 1, purchaseReceipt });
    dispatch(proUnlocked(purchaseReceipt));
  };
}
