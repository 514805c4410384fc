import stringify from 'safe-stable-stringify';

import { cargoWritten, writeCargoItems, type Folder } from '../../../entities/cargo';
import type { InputSnapshot, PlanDocument } from '../../../entities/plan';
import {
  vehicleChoiceWritten,
  type Fleet,
  type Vehicle,
  type VehicleChoice,
} from '../../../entities/vehicle';
import { indexById } from '../../../shared/collections/collections';
import { writeDocument } from '../../../shared/database/documents';
import type { StoreThunk } from '../../../store/createStore';

const IGNORED_FIELDS: Partial<Vehicle> = { name: '', available: 0, isRecommendable: true };

/** True when the fleet's vehicle still is the plan's, in the number that the plan chose. */
function isUnchanged(snapshot: Vehicle, fleetVehicle: Vehicle | undefined): boolean {
  if (!fleetVehicle || fleetVehicle.available < snapshot.available) return false;
  return (
    stringify({ ...snapshot, ...IGNORED_FIELDS }) ===
    stringify({ ...fleetVehicle, ...IGNORED_FIELDS })
  );
}

/** Vehicles that were edited or deleted since come back for this folder only, as they were. */
function restoreVehicleChoice(
  { mode, category, vehicles }: InputSnapshot,
  fleet: Fleet,
  createUuid: () => string,
): VehicleChoice {
  const fleetById = indexById([...fleet.ownVehicles, ...fleet.marketVehicles]);
  const chosenVehicles = vehicles.map((snapshot) =>
    isUnchanged(snapshot, fleetById.get(snapshot.id))
      ? snapshot
      : { ...snapshot, id: createUuid() },
  );
  return {
    mode,
    category,
    countsByVehicleId: Object.fromEntries(
      chosenVehicles.map(({ id, available }) => [id, available]),
    ),
    restoredVehicles: chosenVehicles.filter(({ id }) => !fleetById.has(id)),
  };
}

/** Copies a plan's items, stop names and vehicle choice into a new folder. */
export function restorePlan({ plan }: PlanDocument, fleet: Fleet): StoreThunk<Folder> {
  return async (dispatch, _getState, { database, crypto: { createUuid } }) => {
    const { inputSnapshot } = plan;
    const folder = {
      id: createUuid(),
      name: plan.name,
      createdAt: new Date().toISOString(),
      stopNames: inputSnapshot.stopNames,
    };
    const items = inputSnapshot.items.map((item) => ({
      ...item,
      id: createUuid(),
      folderId: folder.id,
    }));
    const choice = { ...restoreVehicleChoice(inputSnapshot, fleet, createUuid), id: folder.id };
    await database.transact(async (connection) => {
      await writeDocument(connection, 'folders', folder);
      await writeCargoItems(connection, items);
      await writeDocument(connection, 'vehicle_choices', choice);
    });
    dispatch(cargoWritten({ folders: [folder], items }));
    dispatch(vehicleChoiceWritten(choice));
    return folder;
  };
}
