import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { saveCargo, selectFolderItems } from '../../src/entities/cargo';
import { buildFolder } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { startStore } from '../startStore';

const HEADER = 'Name;Size (cm);kg each;Qty';
const folder = buildFolder();

const pressRadio = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

async function openFile(readBytes) {
  jest.useRealTimers();
  const services = createFakeServices();
  services.files.pickFile = async () => ({ name: 'list.csv', sizeBytes: 100, readBytes });
  await (await startStore(services)).dispatch(saveCargo({ folder }));
  await renderApp(`/folder/${folder.id}/import?source=csv`, services);
  return services;
}

const openLines = (...lines) => openFile(async () => Buffer.from(lines.join('\n')));

async function importRow(services) {
  await pressButton('Import 1 row');
  await screen.findByText('1 row imported');
  return selectFolderItems((await startStore(services)).getState(), folder.id);
}

test('an ambiguous number is imported as the user answers', async () => {
  const services = await openLines(HEADER, 'Crate;120x80x65;1.250;3');
  expect(await screen.findByRole('button', { name: 'Confirm the number' })).toBeDisabled();
  await pressRadio('1250, Thousands');
  await pressButton('Confirm the number');
  expect(await importRow(services)).toMatchObject([{ weightKg: 1250, source: 'csv' }]);
});

test('a double tap on a confirmation does not start the import', async () => {
  await openLines('Name;Size;Weight each;Qty', 'Box;600x400x300;5;12');
  await pressButton('Confirm units');
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeDisabled();
});

test('the user maps a column with an unknown header', async () => {
  const services = await openLines('Name;Size (cm);kg each;Ilość', 'Box;60x40x30;5;12');
  await pressButton('Change');
  await pressButton('Quantity, None');
  await pressRadio('Ilość, 12');
  expect(await importRow(services)).toMatchObject([{ qty: 12 }]);
});

test('the switch divides weights by the quantity', async () => {
  const services = await openLines(HEADER, 'Box;60x40x30;50;10');
  await userEvent.press(await screen.findByRole('switch', { name: 'Weights are per row' }));
  expect(await importRow(services)).toMatchObject([{ weightKg: 5 }]);
});

test('leaving asks before a correction is discarded', async () => {
  await openLines(HEADER, 'Box;60x40x30;abc;10');
  await pressButton(/^Row 2, Box/);
  await userEvent.paste(await screen.findByLabelText('Weight (kg)'), '5');
  await pressButton('Apply');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write keeps the preview', async () => {
  const services = await openLines(HEADER, 'Box;60x40x30;5;10');
  services.database.transact = () => Promise.reject(new Error('disk full'));
  await pressButton('Import 1 row');
  await screen.findByText('Could not save');
  await pressButton('OK');
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
});

test('a file that cannot be read is reported', async () => {
  await openFile(() => Promise.reject(new Error('file not downloaded')));
  expect(await screen.findByText('Could not read this')).toBeOnTheScreen();
});
