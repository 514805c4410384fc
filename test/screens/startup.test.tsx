import { screen, userEvent } from 'expo-router/testing-library';

import { renderApp } from './renderApp';
import { createFakeServices, createMemoryKeyValueStore } from '../fakes/createFakeServices';

test('a first launch shows the full quota', async () => {
  await renderApp();
  expect(screen.getByLabelText('Trials left 5/5')).toBeOnTheScreen();
});

test("a first launch follows the device's language", async () => {
  const deviceLocale = { languageCodes: ['fr', 'de'], regionCode: 'CH', currencyCode: 'CHF' };
  await renderApp('/', createFakeServices({ deviceLocale }));
  expect(screen.getByRole('tab', { name: 'Fuhrpark' })).toBeOnTheScreen();
});

test('unreadable settings are reported and do not block the app', async () => {
  const keyValueStore = createMemoryKeyValueStore({ settings: '{"version":' });
  await renderApp('/', createFakeServices({ keyValueStore }));
  expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(screen.getByRole('heading', { name: 'Cargo' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = createFakeServices();
  await services.database.run('PRAGMA user_version = 99');
  await renderApp('/', services);
  expect(screen.getByText('Update Stowline')).toBeOnTheScreen();
});

test('an unknown address offers a way back', async () => {
  await renderApp('/no-such-screen');
  await userEvent.press(screen.getByRole('button', { name: 'Go to Cargo' }));
  expect(screen.getByRole('heading', { name: 'Cargo' })).toBeOnTheScreen();
});
