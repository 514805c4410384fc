import { saveCargo, selectFolderItems } from '../../src/entities/cargo';
import { selectIsPro, storePurchase } from '../../src/entities/entitlement';
import { addPlan, loadPlanDocument, selectSavedPlans } from '../../src/entities/plan';
import { updateSettings } from '../../src/entities/settings';
import { buildCargoItem, buildFolder } from '../builders';
import { buildPlanDocument } from '../buildPlanDocument';
import { createFakeServices, createMemoryKeyValueStore } from '../fakes/createFakeServices';
import { startStore } from '../startStore';

function startStoreWithRecords(records) {
  return startStore(createFakeServices({ keyValueStore: createMemoryKeyValueStore(records) }));
}

test('unreadable settings are reported, and the app starts', async () => {
  const { startupResult } = await startStoreWithRecords({ settings: '{' });
  expect(startupResult).toEqual({ status: 'ready', unreadableCount: 1 });
});

test('unreadable settings are kept when the user changes a setting', async () => {
  const { dispatch, services } = await startStoreWithRecords({ settings: '{"version":2}' });
  await dispatch(updateSettings({ lengthUnit: 'cm' }));
  expect(await services.keyValueStore.getItem('settings.unreadable')).toBe('{"version":2}');
});

test.each(['settings', 'entitlement.usage', 'entitlement.purchase'])(
  'an unreadable %s record does not take Pro away',
  async (key) => {
    const { dispatch, services } = await startStore();
    await dispatch(storePurchase('receipt'));
    await services.keyValueStore.setItem(key, '{');
    expect(selectIsPro((await startStore(services)).getState())).toBe(true);
  },
);

test('an unreadable item does not hide the other items', async () => {
  const { dispatch, services } = await startStore();
  const items = [buildCargoItem({ id: 'damaged' }), buildCargoItem({ id: 'whole' })];
  await dispatch(saveCargo({ folder: buildFolder(), items }));
  await services.database.run("UPDATE cargo_items SET document = '{' WHERE id = 'damaged'");
  const { getState } = await startStore(services);
  expect(selectFolderItems(getState(), 'folder-1')).toEqual([items[1]]);
});

test('an unreadable plan does not hide the other plans', async () => {
  const { dispatch, services } = await startStore();
  const [damaged, whole] = [buildPlanDocument(), buildPlanDocument()];
  await dispatch(addPlan(damaged, null));
  await dispatch(addPlan(whole, null));
  await services.database.run("UPDATE plans SET summary = '{' WHERE id = ?", [damaged.plan.id]);
  const { getState } = await startStore(services);
  expect(selectSavedPlans(getState()).map(({ id }) => id)).toEqual([whole.plan.id]);
});

test('an unreadable plan document loads as null', async () => {
  const { dispatch, services } = await startStore();
  const document = buildPlanDocument();
  await dispatch(addPlan(document, null));
  await services.database.run("UPDATE plans SET document = '{'");
  const restarted = await startStore(services);
  expect(await restarted.dispatch(loadPlanDocument(document.plan.id))).toBeNull();
});
