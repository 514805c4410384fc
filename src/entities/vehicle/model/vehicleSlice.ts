import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_VEHICLE_CHOICE,
  vehicleChoiceSchema,
  vehicleSchema,
  type Vehicle,
  type VehicleChoice,
} from './vehicleSchema';
import { upsertById } from '../../../shared/collections/collections';
import { deleteDocuments, readDocuments, writeDocument } from '../../../shared/database/documents';
import { idSchema } from '../../../shared/database/fieldSchemas';
import type { Thunk } from '../../../shared/services/services';

/** `id` is the folder's id. */
type FolderChoice = VehicleChoice & { id: string };

type VehicleState = {
  /** Own vehicles, and the market vehicles that the user edited. */
  storedVehicles: Vehicle[];
  choices: FolderChoice[];
};

type State = { vehicle: VehicleState };

const folderChoiceSchema = vehicleChoiceSchema.extend({ id: idSchema });
const initialState: VehicleState = { storedVehicles: [], choices: [] };

export const vehicleSlice = createSlice({
  name: 'vehicle',
  initialState,
  reducers: {
    vehiclesLoaded: (_state, action: PayloadAction<VehicleState>) => action.payload,
    vehicleWritten(state, action: PayloadAction<Vehicle>) {
      state.storedVehicles = upsertById(state.storedVehicles, [action.payload]);
    },
    vehicleDeleted(state, action: PayloadAction<string>) {
      state.storedVehicles = state.storedVehicles.filter(({ id }) => id !== action.payload);
    },
    vehicleChoiceWritten(state, action: PayloadAction<FolderChoice>) {
      state.choices = upsertById(state.choices, [action.payload]);
    },
  },
});

const { vehiclesLoaded, vehicleWritten, vehicleDeleted } = vehicleSlice.actions;
export const { vehicleChoiceWritten } = vehicleSlice.actions;

export const selectStoredVehicles = (state: State) => state.vehicle.storedVehicles;

export const selectVehicleChoice = (state: State, folderId: string): VehicleChoice =>
  state.vehicle.choices.find(({ id }) => id === folderId) ?? DEFAULT_VEHICLE_CHOICE;

/** Resolves to the number of unreadable records. */
export function loadVehicles(): Thunk<number> {
  return async (dispatch, _getState, { database }) => {
    const vehicles = await readDocuments(database, 'vehicles', vehicleSchema);
    const choices = await readDocuments(database, 'vehicle_choices', folderChoiceSchema);
    dispatch(vehiclesLoaded({ storedVehicles: vehicles.documents, choices: choices.documents }));
    return vehicles.unreadableCount + choices.unreadableCount;
  };
}

export function saveVehicle(vehicle: Vehicle): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await writeDocument(database, 'vehicles', vehicle);
    dispatch(vehicleWritten(vehicle));
  };
}

/** Deletes an own vehicle, or resets a market vehicle to its catalog figures. */
export function deleteVehicle(vehicleId: string): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    await deleteDocuments(database, 'vehicles', [vehicleId]);
    dispatch(vehicleDeleted(vehicleId));
  };
}

export function saveVehicleChoice(folderId: string, choice: VehicleChoice): Thunk<void> {
  return async (dispatch, _getState, { database }) => {
    const folderChoice = { ...choice, id: folderId };
    await writeDocument(database, 'vehicle_choices', folderChoice);
    dispatch(vehicleChoiceWritten(folderChoice));
  };
}
