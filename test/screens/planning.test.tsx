import { act, fireEvent, screen, userEvent, waitFor } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { addCargoItems } from '../../src/entities/cargo';
import { addPlan, selectSavedPlans } from '../../src/entities/plan';
import { saveVehicle, saveVehicleChoice } from '../../src/entities/vehicle';
import { buildCargoDraft, buildCargoItem, buildFolder, buildVehicle } from '../builders';
import { buildPlanDocument } from '../buildPlanDocument';
import { createFakeServices } from '../fakes/createFakeServices';
import { fakePackingEngine } from '../fakes/fakePackingEngine';
import { startStore } from '../startStore';

const LONG_RUN_TIMEOUT_MS = 120_000;
const TWO_STOPS = [1, 2].map((stop) => buildCargoDraft({ stop }));

const folder = buildFolder({ stopNames: { 1: 'Harbor', 2: 'Depot' } });

const getButton = (name) => screen.getByRole('button', { name });

async function startWithCargo(items = [buildCargoDraft()], packingEngine = fakePackingEngine) {
  jest.useRealTimers();
  const store = await startStore(createFakeServices({ packingEngine }));
  await store.dispatch(saveVehicle(buildVehicle()));
  await store.dispatch(addCargoItems(folder, items));
  return store;
}

const renderSetup = ({ services }) => renderApp(`/folder/${folder.id}/setup`, services);

async function renderResult(document) {
  const store = await startWithCargo();
  await store.dispatch(addPlan(document, folder.id));
  await renderApp(`/plan/${document.plan.id}`, store.services);
  return store;
}

/** An engine that reports 40% and then runs until it is cancelled. */
function createEndlessEngine() {
  const calculate = jest.fn(
    (_request, { signal, onProgress }) =>
      new Promise<{ status: 'cancelled' }>((resolve) => {
        onProgress(0.4);
        signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
      }),
  );
  return { calculate, isCancelled: () => calculate.mock.calls[0][1].signal.aborted };
}

async function startEndlessCalculation() {
  const engine = createEndlessEngine();
  await renderSetup(await startWithCargo(undefined, engine));
  await pressButton('Calculate');
  await screen.findByText('40%');
  return engine;
}

/** Holds back all writes until the returned function is called. */
function suspendWrites({ services }) {
  let finishWrite;
  const write = new Promise((resolve) => (finishWrite = resolve));
  jest.spyOn(services.database, 'run').mockReturnValue(write);
  jest.spyOn(services.database, 'transact').mockReturnValue(write);
  return () => act(async () => finishWrite());
}

function deliverDepotEarlier() {
  const action = { nativeEvent: { actionName: 'earlier' } };
  return act(async () => fireEvent(getButton(/^2\. Depot/), 'accessibilityAction', action));
}

describe('Plan setup', () => {
  test('a double tap on Calculate runs the engine once', async () => {
    const engine = createEndlessEngine();
    await renderSetup(await startWithCargo(undefined, engine));
    const button = getButton('Calculate');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(engine.calculate).toHaveBeenCalledTimes(1);
  });

  test('Cancel returns to the setup with all trials left', async () => {
    await startEndlessCalculation();
    await pressButton('Cancel');
    expect(getButton('Calculate')).toBeEnabled();
    expect(screen.getByText(/Uses 1 of your 5 trials/)).toBeOnTheScreen();
  });

  test('a Cancel that comes after the engine has finished shows the counted result', async () => {
    const store = await startWithCargo();
    await renderSetup(store);
    const finishWrites = suspendWrites(store);
    await pressButton('Calculate');
    await waitFor(() => expect(store.services.database.transact).toHaveBeenCalled());
    await pressButton('Cancel');
    await finishWrites();
    expect(await screen.findByRole('heading', { name: 'Plan result' })).toBeOnTheScreen();
  });

  test('leaving the screen cancels the calculation', async () => {
    const engine = await startEndlessCalculation();
    await pressButton('Back');
    expect(engine.isCancelled()).toBe(true);
  });

  test('after 120 s the user can keep waiting', async () => {
    const engine = await startEndlessCalculation();
    await act(async () => jest.advanceTimersByTime(LONG_RUN_TIMEOUT_MS));
    await pressButton('Keep waiting');
    expect(screen.getByRole('heading', { name: 'Planning the load' })).toBeOnTheScreen();
    expect(engine.isCancelled()).toBe(false);
  });

  test('a failed calculation says so and can be tried again', async () => {
    const calculate = jest.fn(fakePackingEngine.calculate).mockRejectedValueOnce(new Error());
    await renderSetup(await startWithCargo(undefined, { calculate }));
    await pressButton('Calculate');
    await screen.findByText('The calculation failed');
    await pressButton('Calculate');
    expect(await screen.findByRole('heading', { name: 'Plan result' })).toBeOnTheScreen();
  });

  test('an oversize item is flagged, and the rest can still be calculated', async () => {
    const beam = buildCargoDraft({ name: 'Beam', lengthMm: 19_000 });
    await renderSetup(await startWithCargo([beam, buildCargoDraft()]));
    expect(getButton(/^Beam.*Too large/s)).toBeOnTheScreen();
    expect(getButton('Calculate')).toBeEnabled();
  });

  test('more than 5,000 units cannot be calculated', async () => {
    await renderSetup(await startWithCargo([buildCargoDraft({ qty: 5001 })]));
    expect(screen.getByText('5,001 units are too many')).toBeOnTheScreen();
    expect(getButton('Calculate')).toBeDisabled();
  });

  test('a chosen count is limited to the vehicles that are still available', async () => {
    const engine = createEndlessEngine();
    const store = await startWithCargo(undefined, engine);
    const choice = { category: 'trucks', mode: 'selected' } as const;
    const vehicles = { countsByVehicleId: { 'vehicle-1': 3 }, restoredVehicles: [] };
    await store.dispatch(saveVehicleChoice(folder.id, { ...choice, ...vehicles }));
    await renderSetup(store);
    await pressButton('Calculate');
    expect(engine.calculate.mock.calls[0][0].vehicles).toMatchObject([{ available: 1 }]);
  });

  test('taps on a stepper add up while earlier ones are still being written', async () => {
    const store = await startWithCargo();
    await store.dispatch(saveVehicle(buildVehicle({ available: 2 })));
    await renderSetup(store);
    await userEvent.press(screen.getByRole('radio', { name: /^Choose vehicles/ }));
    const finishWrites = suspendWrites(store);
    await pressButton('Increase 18 t rigid');
    await pressButton('Increase 18 t rigid');
    await finishWrites();
    expect(getButton('Increase 18 t rigid')).toBeDisabled();
  });

  test('Calculate uses a category that is still being written', async () => {
    const engine = createEndlessEngine();
    const store = await startWithCargo(undefined, engine);
    await renderSetup(store);
    const finishWrites = suspendWrites(store);
    await userEvent.press(screen.getByRole('radio', { name: 'Containers' }));
    await pressButton('Calculate');
    await finishWrites();
    expect(engine.calculate.mock.calls[0][0].vehicles[0].kind).toBe('container');
  });

  test('Calculate uses a stop order that is still being written', async () => {
    const engine = createEndlessEngine();
    const store = await startWithCargo(TWO_STOPS, engine);
    await renderSetup(store);
    const finishWrites = suspendWrites(store);
    await deliverDepotEarlier();
    await pressButton('Calculate');
    await finishWrites();
    expect(engine.calculate.mock.calls[0][0].items).toMatchObject([{ stop: 2 }, { stop: 1 }]);
  });

  test('a stop moved by a screen reader action is stored with its name', async () => {
    const store = await startWithCargo(TWO_STOPS);
    await renderSetup(store);
    await deliverDepotEarlier();
    expect((await startStore(store.services)).getState().cargo).toMatchObject({
      folders: [{ stopNames: { 1: 'Depot', 2: 'Harbor' } }],
      items: [{ stop: 2 }, { stop: 1 }],
    });
  });

  test('a move that cannot be stored is reported and undone', async () => {
    const store = await startWithCargo(TWO_STOPS);
    await renderSetup(store);
    jest.spyOn(store.services.database, 'transact').mockRejectedValue(new Error('disk full'));
    await deliverDepotEarlier();
    await pressButton('OK');
    expect(getButton(/^2\. Depot/)).toBeOnTheScreen();
  });
});

describe('Plan result', () => {
  test('Save lists the plan under its new name', async () => {
    const { services } = await renderResult(buildPlanDocument());
    await pressButton('Save');
    await userEvent.paste(screen.getByLabelText('Name'), 'Week 2');
    await userEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)!);
    await screen.findByRole('button', { name: 'Saved' });
    expect(selectSavedPlans((await startStore(services)).getState())).toMatchObject([
      { name: 'Week 2' },
    ]);
  });

  test('selecting a leg shows the axle loads after that stop', async () => {
    const items = [1, 2].map((stop) =>
      buildCargoItem({ id: `stop-${stop}`, stop, qty: 1, weightKg: 540, bulgeMm: 0 }),
    );
    // Each unit is centered over the rear axle.
    const placements = [
      { itemId: 'stop-2', xMm: 4400 },
      { itemId: 'stop-1', xMm: 4400, yMm: 400 },
    ];
    await renderResult(buildPlanDocument({ items, loads: [{ placements }] }));
    await userEvent.press(screen.getByRole('radio', { name: 'After 1' }));
    expect(screen.getByLabelText(/^Rear axle, 4,040 /)).toBeOnTheScreen();
  });

  test("a partial plan leads to the folder's setup", async () => {
    const unplacedItems = [{ itemId: 'item-1', qty: 3, reason: 'no-space' } as const];
    await renderResult(buildPlanDocument({ items: [buildCargoItem({ qty: 5 })], unplacedItems }));
    expect(screen.getByText('2 of 5 loaded')).toBeOnTheScreen();
    await pressButton('Change vehicles');
    expect(await screen.findByRole('heading', { name: 'Plan setup' })).toBeOnTheScreen();
  });
});
