import type { StoreThunk } from './createStore';
import { loadCargo } from '../entities/cargo';
import { loadEntitlement } from '../entities/entitlement';
import { loadPlans } from '../entities/plan';
import { loadSettings } from '../entities/settings';
import { loadVehicles } from '../entities/vehicle';
import { sumBy } from '../shared/collections/collections';
import { migrateDatabase, NewerDatabaseError } from '../shared/database/migrations';

export type StartupResult =
  { status: 'ready'; unreadableCount: number } | { status: 'storage-failed' | 'newer-database' };

/** Fills the store at launch. Settings come first, so that a failure is told in the user's language. */
export function loadStoredData(): StoreThunk<StartupResult> {
  return async (dispatch, _getState, { database }) => {
    const recordCounts = await Promise.all([dispatch(loadSettings()), dispatch(loadEntitlement())]);
    try {
      await migrateDatabase(database);
      const rowCounts = await Promise.all([
        dispatch(loadCargo()),
        dispatch(loadVehicles()),
        dispatch(loadPlans()),
      ]);
      return { status: 'ready', unreadableCount: sumBy([...recordCounts, ...rowCounts], Number) };
    } catch (error) {
      return { status: error instanceof NewerDatabaseError ? 'newer-database' : 'storage-failed' };
    }
  };
}
