import { act, fireEvent, screen, userEvent, waitFor } from 'expo-router/testing-library';

import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { addPlan, type PlanDocument } from '../../src/entities/plan';
import { buildCargoItem, buildVehicle } from '../builders';
import { buildPlanDocument } from '../buildPlanDocument';
import { createFakeServices, createMemoryKeyValueStore } from '../fakes/createFakeServices';
import { startStore } from '../startStore';

const ROUTE_PLAN = buildPlanDocument({
  items: [
    buildCargoItem({ id: 'desks', name: 'Desks', stop: 2, qty: 1, weightKg: 500 }),
    buildCargoItem({ id: 'chairs', name: 'Chairs', stop: 1, qty: 2 }),
  ],
  loads: [
    {
      placements: [
        { itemId: 'desks', yMm: 1000 },
        { itemId: 'chairs', xMm: 605, yMm: 1000 },
      ],
    },
    { vehicle: buildVehicle({ id: 'van', name: 'Spare van' }), placements: [{ itemId: 'chairs' }] },
  ],
});

// It has no pictures, so its report needs no GL context.
const EMPTY_PLAN = buildPlanDocument({
  loads: [],
  unplacedItems: [{ itemId: 'item-1', qty: 2, reason: 'too-large' }],
});

async function openPlan(
  screenPath: string,
  document: PlanDocument,
  services = createFakeServices(),
) {
  jest.useRealTimers();
  await (await startStore(services)).dispatch(addPlan(document, null));
  await renderApp(`/plan/${document.plan.id}/${screenPath}`, services);
}

function createProServices() {
  const purchase = JSON.stringify({ version: 1, purchaseReceipt: 'receipt' });
  return createFakeServices({
    keyValueStore: createMemoryKeyValueStore({ 'entitlement.purchase': purchase }),
  });
}

test('a screen reader steps through the timeline', async () => {
  await openPlan('viewer', ROUTE_PLAN);
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '1 × Desks. Step 1 of 2 · Stop 2',
  });
});

test('axle loads follow the timeline', async () => {
  await openPlan('viewer', ROUTE_PLAN);
  await pressButton('Previous stop');
  await pressButton('Previous stop');
  expect(screen.getByLabelText(/^Front axle, 5,000 \//)).toBeOnTheScreen();
});

test('choosing a step in the list shows that step', async () => {
  await openPlan('viewer', ROUTE_PLAN);
  await pressButton('Step list');
  await pressButton(/^Step 1, 1 × Desks, At the front wall/);
  expect(screen.getByText('Step 1 of 2 · Stop 2')).toBeOnTheScreen();
});

test('another vehicle of the plan can be chosen', async () => {
  await openPlan('viewer', ROUTE_PLAN);
  await pressButton('Choose vehicle');
  await userEvent.press(screen.getByRole('radio', { name: /Spare van/ }));
  expect(screen.getByText('Vehicle 2 of 2')).toBeOnTheScreen();
});

test('an unknown vehicle index shows the first vehicle', async () => {
  await openPlan('viewer?loadIndex=7', ROUTE_PLAN);
  expect(await screen.findByText('Vehicle 1 of 2')).toBeOnTheScreen();
});

test('the warning banner leads to the result', async () => {
  await openPlan('viewer?loadIndex=1', ROUTE_PLAN);
  await pressButton(/off center to the left/);
  expect(screen).toHavePathname(`/plan/${ROUTE_PLAN.plan.id}`);
});

test('a plan without a loaded vehicle says so', async () => {
  await openPlan('viewer', EMPTY_PLAN);
  expect(await screen.findByText('Nothing is loaded')).toBeOnTheScreen();
});

test('the plan file is shared without Pro', async () => {
  const services = createFakeServices();
  const shareText = jest.spyOn(services.files, 'shareText');
  await openPlan('export', ROUTE_PLAN, services);
  await pressButton('Share plan file');
  expect(shareText).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Tuesday route.loadplan' }),
  );
});

test('the switch adds costs to the report', async () => {
  const services = createProServices();
  const sharePdf = jest.spyOn(services.files, 'sharePdf');
  await openPlan('export', EMPTY_PLAN, services);
  await userEvent.press(await screen.findByRole('switch', { name: 'Include costs' }));
  await pressButton('Share PDF report');
  await waitFor(() => expect(sharePdf.mock.lastCall?.[0].html).toContain('€0'));
});

test('a report that cannot be printed says so', async () => {
  const services = createProServices();
  jest.spyOn(services.files, 'sharePdf').mockRejectedValue(new Error('disk full'));
  await openPlan('export', EMPTY_PLAN, services);
  await pressButton('Share PDF report');
  expect(await screen.findByText('Could not create the report')).toBeOnTheScreen();
});

test('a report fails when the device provides no GL surface', async () => {
  await openPlan('export', ROUTE_PLAN, createProServices());
  await pressButton('Share PDF report');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByText('Could not create the report')).toBeOnTheScreen();
});

test('a cancelled report shows no failure later', async () => {
  await openPlan('export', ROUTE_PLAN, createProServices());
  await pressButton('Share PDF report');
  await pressButton('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.queryByText('Could not create the report')).toBeNull();
});
