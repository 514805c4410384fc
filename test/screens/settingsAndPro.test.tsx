import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { createFakeServices } from '../fakes/createFakeServices';

function createServicesWithStore(billingOverrides) {
  const services = createFakeServices();
  const getProduct = async () => ({ status: 'available', displayPrice: '€49.99' });
  return { ...services, billing: { ...services.billing, getProduct, ...billingOverrides } };
}

test('a changed unit applies at once', async () => {
  await renderApp('/settings');
  await userEvent.press(screen.getByRole('radio', { name: 'cm' }));
  expect(await screen.findByText(/^0.5\scm$/)).toBeOnTheScreen();
});

test('a changed language applies at once', async () => {
  await renderApp('/settings');
  await pressButton(/^Language/);
  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));
  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('a setting that cannot be stored is reported', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  await renderApp('/settings', services);
  await userEvent.press(screen.getByRole('radio', { name: 'lb' }));
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed unlocks Pro at launch', async () => {
  const readPurchase = async () => ({ status: 'owned', receipt: 'receipt' });
  await renderApp('/', createServicesWithStore({ readPurchase }));
  expect(await screen.findByText('Stowline Pro')).toBeOnTheScreen();
});

test('a double tap on Buy asks the store once', async () => {
  const buy = jest.fn(() => new Promise(() => {}));
  await renderApp('/paywall', createServicesWithStore({ buy }));
  await pressButton('Buy Pro · €49.99');
  await pressButton('Buy Pro · €49.99');
  expect(buy).toHaveBeenCalledTimes(1);
});

test('the price can be requested again after the store was unavailable', async () => {
  const services = createServicesWithStore();
  jest.spyOn(services.billing, 'getProduct').mockResolvedValueOnce({ status: 'unavailable' });
  await renderApp('/paywall', services);
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Buy Pro · €49.99' })).toBeOnTheScreen();
});
