import { restorePlan } from './restorePlan';
import { buildCargoItem, buildVehicle } from '../../../../test/builders';
import { buildPlanDocument } from '../../../../test/buildPlanDocument';
import { startStore } from '../../../../test/startStore';
import { selectFolderItems } from '../../../entities/cargo';
import { getAllowedVehicles, selectVehicleChoice } from '../../../entities/vehicle';

const chosenVehicle = buildVehicle({ available: 2 });

async function restoreWithOwnVehicles(ownVehicles) {
  const document = buildPlanDocument({ stopNames: { 1: 'Depot' } });
  Object.assign(document.plan.inputSnapshot, { mode: 'selected', vehicles: [chosenVehicle] });
  const fleet = { ownVehicles, marketVehicles: [] };
  const { dispatch, services } = await startStore();
  const folder = await dispatch(restorePlan(document, fleet));
  const state = (await startStore(services)).getState();
  const choice = selectVehicleChoice(state, folder.id);
  return { folder, state, choice, allowedVehicles: getAllowedVehicles(fleet, choice) };
}

test('copies the items and stop names into a new folder', async () => {
  const { folder, state } = await restoreWithOwnVehicles([]);
  expect(folder.stopNames).toEqual({ 1: 'Depot' });
  expect(selectFolderItems(state, folder.id)).toEqual([
    buildCargoItem({ id: expect.any(String), folderId: folder.id, qty: 2 }),
  ]);
});

test("chooses the fleet's vehicle where it was only renamed", async () => {
  const renamedVehicle = { ...chosenVehicle, name: 'Renamed' };
  const { allowedVehicles } = await restoreWithOwnVehicles([renamedVehicle]);
  expect(allowedVehicles).toEqual([renamedVehicle]);
});

test.each([
  ['deleted', []],
  ['edited', [{ ...chosenVehicle, payloadKg: 100 }]],
])('brings back a vehicle that was %s, as the plan had it', async (_change, ownVehicles) => {
  const { allowedVehicles } = await restoreWithOwnVehicles(ownVehicles);
  expect(allowedVehicles).toEqual([{ ...chosenVehicle, id: expect.any(String) }]);
});
