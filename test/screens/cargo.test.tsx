import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { addCargoItems, selectFolderItems } from '../../src/entities/cargo';
import { updateSettings } from '../../src/entities/settings';
import { saveVehicle, selectStoredVehicles } from '../../src/entities/vehicle';
import { buildCargoDraft, buildFolder, buildOwnCopy } from '../builders';
import { startStore } from '../startStore';

const folder = buildFolder();

async function readStoredState(services) {
  return (await startStore(services)).getState();
}

async function storeItem(overrides = {}) {
  jest.useRealTimers();
  const store = await startStore();
  const [item] = await store.dispatch(addCargoItems(folder, [buildCargoDraft(overrides)]));
  return { ...store, item };
}

test('renaming an item in inches and pounds keeps its stored figures', async () => {
  const { dispatch, services, item } = await storeItem({ lengthMm: 601, weightKg: 14.237 });
  await dispatch(updateSettings({ lengthUnit: 'in', weightUnit: 'lb' }));
  await renderApp(`/item?itemId=${item.id}`, services);
  await userEvent.paste(screen.getByLabelText('Name'), 'Renamed');
  await pressButton('Save');
  expect(selectFolderItems(await readStoredState(services), folder.id)).toEqual([
    { ...item, name: 'Renamed' },
  ]);
});

test('a typed bulge tolerance survives a change of shape', async () => {
  const { services, item } = await storeItem();
  await renderApp(`/item?itemId=${item.id}`, services);
  await userEvent.paste(screen.getByLabelText('Bulge tolerance (mm)'), '20');
  await userEvent.press(screen.getByRole('radio', { name: 'Cylinder' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Box' }));
  expect(screen.getByLabelText('Bulge tolerance (mm)')).toHaveDisplayValue('20');
});

test("the item editor's last field has Done instead of Next", async () => {
  const { services, item } = await storeItem();
  await renderApp(`/item?itemId=${item.id}`, services);
  expect(screen.getByLabelText('Bulge tolerance (mm)')).toHaveProp('returnKeyType', 'done');
});

test('saving the same item to the library twice stores it once', async () => {
  const { services, item } = await storeItem();
  await renderApp(`/item?itemId=${item.id}`, services);
  await pressButton('Save to library');
  await screen.findByText('“Cartons” saved to the library');
  await pressButton('Save to library');
  expect(selectFolderItems(await readStoredState(services), null)).toHaveLength(1);
});

test('a failed save keeps the editor open with its text', async () => {
  const { services, item } = await storeItem();
  await renderApp(`/item?itemId=${item.id}`, services);
  await userEvent.paste(screen.getByLabelText('Name'), 'Renamed');
  jest.spyOn(services.database, 'transact').mockRejectedValue(new Error('disk is full'));
  await pressButton('Save');
  await screen.findByText('Could not save');
  expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
});

test('batch delete removes only the selected item', async () => {
  const { dispatch, services, item } = await storeItem();
  await dispatch(addCargoItems(folder, [buildCargoDraft({ name: 'Crates' })]));
  await renderApp(`/folder/${folder.id}`, services);
  await userEvent.longPress(screen.getByRole('button', { name: /^Crates/ }));
  await pressButton('Delete');
  await screen.findByText('Delete 1 item?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(selectFolderItems(await readStoredState(services), folder.id)).toEqual([item]);
});

async function openVanAxles() {
  jest.useRealTimers();
  const { dispatch, services } = await startStore();
  const van = buildOwnCopy('van-3-5-t');
  await dispatch(saveVehicle(van));
  await renderApp(`/vehicle?vehicleId=${van.id}`, services);
  await pressButton(/^Axles/);
  return services;
}

test('an edited axle keeps its side of the front wall and is no longer an estimate', async () => {
  const services = await openVanAxles();
  await userEvent.paste(screen.getAllByLabelText('Distance from the front wall (mm)')[0], '1400');
  await pressButton('Save');
  const [van] = selectStoredVehicles(await readStoredState(services));
  expect(van).toMatchObject({
    axles: [{ posMm: -1400 }, { posMm: 2700 }],
    hasEstimatedAxles: false,
  });
});

test('confirmed axles do not follow a new length', async () => {
  const services = await openVanAxles();
  await pressButton('Confirm figures');
  await userEvent.paste(screen.getByLabelText('Length (mm)'), '4800');
  await pressButton('Save');
  const [van] = selectStoredVehicles(await readStoredState(services));
  expect(van).toMatchObject({ innerLMm: 4800, axles: buildOwnCopy('van-3-5-t').axles });
});

test('an axle far behind the body gets an error under its field', async () => {
  await openVanAxles();
  await userEvent.paste(screen.getAllByLabelText('Distance from the front wall (mm)')[1], '9000');
  await pressButton('Save');
  expect(await screen.findByText('Too far behind the cargo space.')).toBeOnTheScreen();
});
