import type { Sample } from './samples';
import { addCargoItems, createFolder } from '../../src/entities/cargo';
import { saveVehicle } from '../../src/entities/vehicle';
import type { StoreThunk } from '../../src/store/createStore';

/** Resolves to the id of the sample's folder, if it has one. */
export function addSample({ folder, vehicles = [] }: Sample): StoreThunk<string | null> {
  return async (dispatch) => {
    for (const vehicle of vehicles) await dispatch(saveVehicle(vehicle));
    if (!folder) return null;
    const createdFolder = await dispatch(createFolder(folder.name));
    const stopNames = folder.stopNames ?? {};
    await dispatch(addCargoItems({ ...createdFolder, stopNames }, folder.items));
    return createdFolder.id;
  };
}
