import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { addPlan } from '../../src/entities/plan';
import { redirectIncomingFile } from '../../src/features/transfer-plan/model/incomingFiles';
import { buildPlanDocument } from '../buildPlanDocument';
import { createFakeServices } from '../fakes/createFakeServices';
import { startStore } from '../startStore';

async function openPlanMenu() {
  const { dispatch, services } = await startStore();
  await dispatch(addPlan(buildPlanDocument({ name: 'Monday' }), null));
  await renderApp('/plans', services);
  await pressButton('More actions for Monday');
}

function openFromSystem(text) {
  const services = createFakeServices();
  const bytes = Buffer.from(text);
  services.files.openFile = async () => ({
    name: 'plan',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  return renderApp(redirectIncomingFile({ path: 'content://mail/attachment/1' }), services);
}

test('a duplicate appears in the list', async () => {
  await openPlanMenu();
  await pressButton('Duplicate');
  expect(await screen.findByText('Monday (copy)')).toBeOnTheScreen();
});

test('a new name appears in the list', async () => {
  await openPlanMenu();
  await pressButton('Rename');
  await userEvent.type(screen.getByDisplayValue('Monday'), ' north');
  await pressButton('Save');
  expect(
    await screen.findByRole('button', { name: 'More actions for Monday north' }),
  ).toBeOnTheScreen();
});

test('deleting the only plan, after confirming, leaves the empty state', async () => {
  await openPlanMenu();
  await pressButton('Delete');
  await screen.findByText('Delete “Monday”?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(await screen.findByText('No saved plans yet')).toBeOnTheScreen();
});

test('restoring a plan opens a folder with its cargo', async () => {
  await openPlanMenu();
  await pressButton(/^Restore to folder/);
  expect(await screen.findByText('Cartons')).toBeOnTheScreen();
});

test('a plan file that launches the app opens in the viewer', async () => {
  await openFromSystem(JSON.stringify(buildPlanDocument()));
  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a damaged file that launches the app is refused with a message', async () => {
  await openFromSystem('{"format":"loadplan"');
  expect(await screen.findByText('Cannot open this plan file')).toBeOnTheScreen();
});
