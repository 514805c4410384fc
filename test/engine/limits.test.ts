// Valid requests at the edges of the accepted ranges.
import { createBox, createCylinder, createRequest, createVehicle } from './builders';
import { findViolations } from './checker/findViolations';
import { createDistinctCartons } from './longRequest';
import { runEngine } from './runEngine';

const TRUCK_SIZE = [6000, 2400, 2400];
const CARTON_SIZE = [600, 400, 300];

test.each([
  ['no items', { items: [] }],
  ['1 mm cubes', { items: [createBox('cube', [1, 1, 1], { qty: 200, weightKg: 0.01 })] }],
  ['1 mm cylinders', { items: [createCylinder('pin', [1, 1], { qty: 200, weightKg: 0.01 })] }],
  ['a unit as large as its vehicle', { items: [createBox('crate', TRUCK_SIZE)] }],
  [
    'a unit as heavy as the payload',
    { items: [createBox('ingot', CARTON_SIZE, { weightKg: 30000 })] },
  ],
  [
    'a vehicle that costs nothing',
    { vehicles: [createVehicle('truck', TRUCK_SIZE, { costPerTrip: 0 })] },
  ],
  [
    'a single axle',
    {
      vehicles: [
        createVehicle('cart', TRUCK_SIZE, { axles: [{ posMm: 3000, maxKg: 900, emptyKg: 0 }] }),
      ],
    },
  ],
  [
    'the largest sizes, weights and cost',
    {
      items: [createBox('module', [20000, 10000, 10000], { weightKg: 50000, qty: 12 })],
      vehicles: [
        createVehicle('barge', [30000, 30000, 30000], {
          payloadKg: 1e6,
          costPerTrip: 1e9,
          available: 9999,
        }),
      ],
    },
  ],
  [
    'one vehicle per unit for 300 units',
    {
      items: [createBox('crate', TRUCK_SIZE, { qty: 300 })],
      vehicles: [createVehicle('truck', TRUCK_SIZE, { available: 9999 })],
    },
  ],
  [
    '5000 different units',
    {
      items: createDistinctCartons(5000),
      vehicles: [createVehicle('trailer', [13600, 2480, 2700], { available: 99 })],
    },
  ],
])('a request with %s is loaded completely', async (_name, overrides) => {
  const request = createRequest(overrides);
  const result = await runEngine(request);
  expect(findViolations(request, result)).toEqual([]);
  expect(result.status).toBe('done');
});

test.each([
  ['no vehicles', { vehicles: [] }, 'no-space'],
  [
    'no available vehicle',
    { vehicles: [createVehicle('truck', TRUCK_SIZE, { available: 0 })] },
    'no-space',
  ],
  ['an oversize unit', { items: [createBox('carton', [20000, 400, 300])] }, 'too-large'],
  [
    'an overweight unit',
    { items: [createBox('carton', CARTON_SIZE, { weightKg: 50000 })] },
    'too-heavy',
  ],
])('a request with %s leaves the unit behind with its reason', async (_name, overrides, reason) => {
  expect(await runEngine(createRequest(overrides))).toMatchObject({
    status: 'partial',
    loads: [],
    unplacedItems: [{ itemId: 'carton', qty: 1, reason }],
  });
});
