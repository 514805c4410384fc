import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { Vector3 } from 'three';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { addCargoItems } from '../../src/entities/cargo';
import { selectEntitlement, storePurchase } from '../../src/entities/entitlement';
import { getBoxCorners } from '../../src/features/measure-box/model/box';
import { createRandom, createTrackedFrame, samplePointCoordinates } from '../ar/syntheticScene';
import { buildCargoDraft, buildFolder } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeArMeasure } from '../fakes/fakeArMeasure';
import { createFakeCamera } from '../fakes/fakeCamera';
import { startStore } from '../startStore';

const folder = buildFolder();
const BOX = { bottomCenter: new Vector3(), angle: -0.6, length: 0.6, width: 0.4, height: 0.35 };
const CAMERA_POSITION = new Vector3(0, 1.2, 1.3);

const getButton = (name) => screen.getByRole('button', { name });

async function openScreen(screenName, overrides = {}, { isPro = false } = {}) {
  jest.useRealTimers();
  const { dispatch, services } = await startStore(createFakeServices(overrides));
  await dispatch(addCargoItems(folder, [buildCargoDraft()]));
  if (isPro) await dispatch(storePurchase('receipt'));
  await renderApp(`/folder/${folder.id}/${screenName}`, services);
  return services;
}

function aimAt(arMeasure, target, pointCoordinates = []) {
  const frame = createTrackedFrame(CAMERA_POSITION, target, { floorY: 0, pointCoordinates });
  act(() => arMeasure.emitFrame(frame));
}

function showBox(arMeasure) {
  const random = createRandom(1);
  for (let index = 0; index < 4; index++) {
    aimAt(
      arMeasure,
      new Vector3(0, 0.2, 0),
      samplePointCoordinates(BOX, CAMERA_POSITION, 400, random),
    );
  }
}

async function readArInputsUsed(services) {
  return selectEntitlement((await startStore(services)).getState()).usage.arInputsUsed;
}

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function changeAppState(state) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

test('Measure costs no AR input', async () => {
  const services = await openScreen('measure');
  showBox(services.arMeasure);
  await pressButton('Measure');
  expect(screen.getByText('Measured')).toBeOnTheScreen();
  expect(await readArInputsUsed(services)).toBe(0);
});

test('a double tap on Use costs one AR input', async () => {
  const services = await openScreen('measure');
  showBox(services.arMeasure);
  fireEvent.press(getButton('Use'));
  fireEvent.press(getButton('Use'));
  await screen.findByText('Measured with AR');
  expect(await readArInputsUsed(services)).toBe(1);
});

test('Use costs nothing with Pro', async () => {
  const services = await openScreen('measure', {}, { isPro: true });
  showBox(services.arMeasure);
  await pressButton('Use');
  await screen.findByText('Measured with AR');
  expect(await readArInputsUsed(services)).toBe(0);
});

test('three floor corners and the top measure a box without points', async () => {
  const { arMeasure } = await openScreen('measure');
  const corners = getBoxCorners(BOX);
  await pressButton('Mark corners myself');
  for (const corner of corners.slice(1, 4)) {
    aimAt(arMeasure, corner);
    await pressButton('Mark corner');
  }
  aimAt(arMeasure, corners[6]);
  await pressButton('Measure');
  for (const label of ['Length 600 mm', 'Width 400 mm', 'Height 350 mm']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the AR session stops in the background', async () => {
  const stop = jest.fn();
  await openScreen('measure', { arMeasure: createFakeArMeasure({ stop }) });
  await changeAppState('background');
  expect(stop).toHaveBeenCalledTimes(1);
});

test('a measured size can still be used after switching apps', async () => {
  const { arMeasure } = await openScreen('measure');
  showBox(arMeasure);
  await pressButton('Measure');
  await changeAppState('background');
  await changeAppState('active');
  expect(getButton('Use')).toBeEnabled();
});

test('an AR session that fails to start can be tried again', async () => {
  const start = jest.fn(async () => undefined).mockRejectedValueOnce(new Error('camera in use'));
  const { arMeasure } = await openScreen('measure', { arMeasure: createFakeArMeasure({ start }) });
  await pressButton('Try again');
  showBox(arMeasure);
  expect(getButton('Measure')).toBeEnabled();
});

test('a device without AR offers manual entry', async () => {
  await openScreen('measure', {
    arMeasure: createFakeArMeasure({ isSupported: async () => false }),
  });
  expect(screen.getByText('AR not supported')).toBeOnTheScreen();
  await pressButton('Enter manually');
  expect(screen.getByRole('heading', { name: 'New item' })).toBeOnTheScreen();
});

test('the camera opens after it was allowed in the system settings', async () => {
  const getPermission = jest.fn(async () => 'denied');
  await openScreen('scan', { camera: createFakeCamera({ getPermission }) });
  await changeAppState('background');
  getPermission.mockResolvedValue('granted');
  await changeAppState('active');
  expect(getButton('Take photo')).toBeEnabled();
});

test('a photo without a table says so', async () => {
  await openScreen('scan');
  await pressButton('Take photo');
  expect(await screen.findByText('No table found')).toBeOnTheScreen();
});

test('a photo that cannot be read can be taken again', async () => {
  await openScreen('scan', { ocrReader: { read: () => Promise.reject(new Error('unreadable')) } });
  await pressButton('Take photo');
  await pressButton('Try again');
  expect(getButton('Take photo')).toBeEnabled();
});
