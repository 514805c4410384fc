import {
  addCargoItems,
  deleteCargoItems,
  deleteFolder,
  saveCargo,
  selectFolderItems,
} from '../../src/entities/cargo';
import {
  addPlan,
  loadPlanDocument,
  savePlanAs,
  selectLastResult,
  selectSavedPlans,
} from '../../src/entities/plan';
import { deleteVehicle, saveVehicle } from '../../src/entities/vehicle';
import { buildCargoDraft, buildCargoItem, buildFolder, buildVehicle } from '../builders';
import { buildPlanDocument } from '../buildPlanDocument';
import { startStore } from '../startStore';

const folder = buildFolder();

async function startStoreWithLastResult() {
  const store = await startStore();
  const document = buildPlanDocument();
  await store.dispatch(saveCargo({ folder, items: [buildCargoItem()] }));
  await store.dispatch(addPlan(document, folder.id));
  return { ...store, document, planId: document.plan.id };
}

async function readPlanIds({ database }) {
  return (await database.query('SELECT id FROM plans ORDER BY rowid')).map(({ id }) => id);
}

test("a user's text is stored as text", async () => {
  const { dispatch, services } = await startStore();
  const name = `'); DROP TABLE cargo_items; -- "\\ 📦`;
  await dispatch(addCargoItems(folder, [buildCargoDraft({ name })]));
  const { getState } = await startStore(services);
  expect(selectFolderItems(getState(), folder.id)[0].name).toBe(name);
});

test('an edited item keeps its position in the folder', async () => {
  const { dispatch, services } = await startStore();
  const [first, second] = await dispatch(
    addCargoItems(folder, [buildCargoDraft(), buildCargoDraft()]),
  );
  await dispatch(saveCargo({ items: [{ ...first, qty: 3 }] }));
  const { getState } = await startStore(services);
  expect(selectFolderItems(getState(), folder.id)).toEqual([{ ...first, qty: 3 }, second]);
});

test('deleting a folder deletes its items and keeps the library', async () => {
  const { dispatch, services } = await startStoreWithLastResult();
  const libraryItems = await dispatch(addCargoItems(null, [buildCargoDraft()]));
  await dispatch(deleteFolder(folder.id));
  expect((await startStore(services)).getState().cargo.items).toEqual(libraryItems);
});

test("a folder's last result is reachable after a restart", async () => {
  const { services, planId } = await startStoreWithLastResult();
  expect(selectLastResult((await startStore(services)).getState(), folder.id).id).toBe(planId);
});

test('a new result replaces an unsaved one', async () => {
  const { dispatch, services } = await startStoreWithLastResult();
  const nextDocument = buildPlanDocument();
  await dispatch(addPlan(nextDocument, folder.id));
  expect(await readPlanIds(services)).toEqual([nextDocument.plan.id]);
});

test('a new result keeps a saved one', async () => {
  const { dispatch, getState, planId } = await startStoreWithLastResult();
  await dispatch(savePlanAs(planId, 'Saved'));
  await dispatch(addPlan(buildPlanDocument(), folder.id));
  expect(selectSavedPlans(getState())).toMatchObject([{ id: planId, name: 'Saved' }]);
});

test('deleting a folder deletes its unsaved result', async () => {
  const { dispatch, services } = await startStoreWithLastResult();
  await dispatch(deleteFolder(folder.id));
  expect(await readPlanIds(services)).toEqual([]);
});

test('deleting the folder, items and vehicle does not alter a saved plan', async () => {
  const { dispatch, services, document, planId } = await startStoreWithLastResult();
  await dispatch(saveVehicle(buildVehicle()));
  await dispatch(savePlanAs(planId, document.plan.name));
  await dispatch(deleteCargoItems(['item-1']));
  await dispatch(deleteVehicle('vehicle-1'));
  await dispatch(deleteFolder(folder.id));
  expect(await (await startStore(services)).dispatch(loadPlanDocument(planId))).toEqual(document);
});
