import { moveStop } from './moveStop';
import { buildCargoItem, buildFolder } from '../../../../test/builders';
import { startStore } from '../../../../test/startStore';
import { saveCargo, selectFolder, selectFolderItems } from '../../../entities/cargo';
import type { Store } from '../../../store/createStore';

const FOLDER_ID = buildFolder().id;

async function startWithStops(stopsByItemId: Record<string, number>, stopNames = {}) {
  const store = await startStore();
  const items = Object.entries(stopsByItemId).map(([id, stop]) => buildCargoItem({ id, stop }));
  await store.dispatch(saveCargo({ folder: buildFolder({ stopNames }), items }));
  return store;
}

function getStopsByItemId({ getState }: Pick<Store, 'getState'>) {
  return Object.fromEntries(
    selectFolderItems(getState(), FOLDER_ID).map(({ id, stop }) => [id, stop]),
  );
}

test('moving the last stop to the front shifts the others back', async () => {
  const store = await startWithStops({ a: 1, b: 2, c: 3, d: 3 });
  await store.dispatch(moveStop(FOLDER_ID, 2, 0));
  expect(getStopsByItemId(store)).toEqual({ a: 2, b: 3, c: 1, d: 1 });
});

test('gaps in the stop numbers stay', async () => {
  const store = await startWithStops({ a: 1, b: 4, c: 9 });
  await store.dispatch(moveStop(FOLDER_ID, 0, 2));
  expect(getStopsByItemId(store)).toEqual({ a: 9, b: 1, c: 4 });
});

test('names follow their stops, and a stop without cargo keeps its name', async () => {
  const store = await startWithStops({ a: 1, b: 3 }, { 1: 'Harbor', 2: 'Depot' });
  await store.dispatch(moveStop(FOLDER_ID, 0, 1));
  expect(selectFolder(store.getState(), FOLDER_ID)?.stopNames).toEqual({ 2: 'Depot', 3: 'Harbor' });
});

test('the new order survives a restart', async () => {
  const store = await startWithStops({ a: 1, b: 2 });
  await store.dispatch(moveStop(FOLDER_ID, 0, 1));
  expect(getStopsByItemId(await startStore(store.services))).toEqual({ a: 2, b: 1 });
});

test('a move that starts during another applies to its result', async () => {
  const store = await startWithStops({ a: 1, b: 2, c: 3 });
  await Promise.all([
    store.dispatch(moveStop(FOLDER_ID, 0, 1)),
    store.dispatch(moveStop(FOLDER_ID, 1, 2)),
  ]);
  expect(getStopsByItemId(store)).toEqual({ a: 3, b: 1, c: 2 });
});

test('stop names are not stored when the items cannot be', async () => {
  const store = await startWithStops({ a: 1, b: 2 }, { 1: 'Harbor' });
  await store.services.database.run(
    "CREATE TRIGGER fail BEFORE UPDATE ON cargo_items BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await expect(store.dispatch(moveStop(FOLDER_ID, 0, 1))).rejects.toThrow('disk full');
  const restarted = await startStore(store.services);
  expect(selectFolder(restarted.getState(), FOLDER_ID)?.stopNames).toEqual({ 1: 'Harbor' });
});
