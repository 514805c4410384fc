import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { cargoSlice } from '../entities/cargo';
import { entitlementSlice } from '../entities/entitlement';
import { planSlice } from '../entities/plan';
import { settingsSlice } from '../entities/settings';
import { vehicleSlice } from '../entities/vehicle';
import type { Services, Thunk } from '../shared/services/services';

const reducer = combineSlices(cargoSlice, entitlementSlice, planSlice, settingsSlice, vehicleSlice);

export function createStore(services: Services) {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action, which holds thousands of items.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof createStore>;
export type StoreThunk<Result> = Thunk<Result, RootState>;
