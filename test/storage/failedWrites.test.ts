// Fails each write of each operation in turn, as a full disk would.
import {
  addCargoItems,
  createFolder,
  deleteCargoItems,
  deleteFolder,
  saveCargo,
} from '../../src/entities/cargo';
import { consumeArInput, consumeTrial, storePurchase } from '../../src/entities/entitlement';
import { addPlan, deletePlan, savePlanAs } from '../../src/entities/plan';
import { updateSettings } from '../../src/entities/settings';
import {
  DEFAULT_VEHICLE_CHOICE,
  deleteVehicle,
  saveVehicle,
  saveVehicleChoice,
} from '../../src/entities/vehicle';
import { duplicatePlan } from '../../src/features/reuse-plan/model/duplicatePlan';
import { restorePlan } from '../../src/features/reuse-plan/model/restorePlan';
import { createDatabase } from '../../src/shared/database/createDatabase';
import { buildCargoDraft, buildCargoItem, buildFolder, buildVehicle } from '../builders';
import { buildPlanDocument } from '../buildPlanDocument';
import { createFakeServices, createMemoryKeyValueStore } from '../fakes/createFakeServices';
import { createMemoryConnection, openMemoryDatabase } from '../fakes/memoryDatabase';
import { startStore } from '../startStore';

const folder = buildFolder();
const lastResult = buildPlanDocument();
const emptyFleet = { ownVehicles: [], marketVehicles: [] };

const OPERATIONS = {
  'creating a folder': createFolder('New'),
  'importing items with a stop name': addCargoItems({ ...folder, stopNames: { 1: 'Depot' } }, [
    buildCargoDraft(),
    buildCargoDraft(),
  ]),
  'editing items': saveCargo({ items: [buildCargoItem({ stop: 2 })] }),
  'deleting items': deleteCargoItems(['item-1']),
  'deleting a folder': deleteFolder(folder.id),
  'saving a vehicle': saveVehicle(buildVehicle({ payloadKg: 5000 })),
  'deleting a vehicle': deleteVehicle('vehicle-1'),
  'choosing vehicles': saveVehicleChoice(folder.id, DEFAULT_VEHICLE_CHOICE),
  'replacing the last result': addPlan(buildPlanDocument(), folder.id),
  'saving a plan': savePlanAs(lastResult.plan.id, 'Saved'),
  'duplicating a plan': duplicatePlan(lastResult, 'Copy'),
  'restoring a plan': restorePlan(lastResult, emptyFleet),
  'deleting a plan': deletePlan(lastResult.plan.id),
  'changing settings': updateSettings({ lengthUnit: 'cm' }),
  'counting a trial': consumeTrial('hash'),
  'counting an AR input': consumeArInput(),
  'storing a purchase': storePurchase('receipt'),
};

async function startStoreWithData() {
  const disk = { writesUntilFailure: Infinity };
  const guardWrite =
    (write) =>
    async (...writeArguments) => {
      if (disk.writesUntilFailure-- === 0) throw new Error('disk full');
      return write(...writeArguments);
    };
  const connection = createMemoryConnection(await openMemoryDatabase());
  const keyValueStore = createMemoryKeyValueStore();
  const store = await startStore(
    createFakeServices({
      database: createDatabase(async () => ({
        ...connection,
        run: guardWrite(connection.run),
        execute: guardWrite(connection.execute),
      })),
      keyValueStore: { ...keyValueStore, setItem: guardWrite(keyValueStore.setItem) },
    }),
  );
  await store.dispatch(saveCargo({ folder, items: [buildCargoItem()] }));
  await store.dispatch(saveVehicle(buildVehicle()));
  await store.dispatch(addPlan(lastResult, folder.id));
  return { ...store, disk };
}

function getStoredPart({ plan, ...state }) {
  return { ...state, plans: plan.entries };
}

test.each(Object.entries(OPERATIONS))(
  'a failed write while %s changes neither the screen nor the stored data',
  async (_name, operation) => {
    const { dispatch, getState, services, disk } = await startStoreWithData();
    const expectedState = getStoredPart(getState());
    let failureCount = 0;
    for (; ; failureCount++) {
      disk.writesUntilFailure = failureCount;
      const error = await dispatch(operation).then(
        () => null,
        (reason) => reason,
      );
      if (error === null) break;
      expect(error.message).toBe('disk full');
      expect(getStoredPart(getState())).toEqual(expectedState);
      expect(getStoredPart((await startStore(services)).getState())).toEqual(expectedState);
    }
    expect(failureCount).toBeGreaterThan(0);
  },
);
