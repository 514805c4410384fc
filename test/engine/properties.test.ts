// PROPERTY_SEED and PROPERTY_RUN_COUNT explore other and more requests.
import fc from 'fast-check';

import {
  anyItemArbitrary,
  boxArbitrary,
  createRequestArbitrary,
  createVehicleArbitrary,
  cylinderArbitrary,
} from './arbitraries';
import { findViolations } from './checker/findViolations';
import { runEngine } from './runEngine';
import { VEHICLE_KINDS } from '../../modules/packing-engine/src/types';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 5);
// Sanitized builds are several times slower.
const TIMEOUT_PER_RUN_MS = 60_000;

jest.setTimeout(RUN_COUNT * TIMEOUT_PER_RUN_MS);

let propertyCount = 0;

/** Each property draws from its own seed, so that two properties never share their requests. */
function testProperty(name, requestArbitrary, assertResult) {
  const seed = SEED * 100 + propertyCount++;
  const property = fc.asyncProperty(requestArbitrary, async (request) => {
    assertResult(request, await runEngine(request));
  });
  // Shrinking would run the engine hundreds of times.
  test(name, () => fc.assert(property, { seed, numRuns: RUN_COUNT, endOnFailure: true }));
}

function expectNoViolations(request, result) {
  expect(findViolations(request, result)).toEqual([]);
}

describe('no plan breaks a rule', () => {
  testProperty(
    'with boxes',
    createRequestArbitrary({ itemArbitrary: boxArbitrary }),
    expectNoViolations,
  );

  testProperty(
    'with cylinders',
    createRequestArbitrary({ itemArbitrary: cylinderArbitrary }),
    expectNoViolations,
  );

  for (const kind of VEHICLE_KINDS) {
    testProperty(
      `with mixed cargo on the vehicle kind ${kind}`,
      createRequestArbitrary({ vehicleArbitrary: createVehicleArbitrary([kind]) }),
      expectNoViolations,
    );
  }

  testProperty(
    'with 20 stops',
    createRequestArbitrary({ stopCountArbitrary: fc.constant(20) }),
    expectNoViolations,
  );

  const optionsArbitrary = fc.record({
    minSupportPercent: fc.constantFrom(60, 90, 100),
    maxReachMm: fc.constantFrom(null, 0, 1500),
  });
  testProperty(
    'with other support and reach limits',
    fc
      .tuple(createRequestArbitrary(), optionsArbitrary)
      .map(([request, options]) => ({ ...request, options })),
    expectNoViolations,
  );
});

testProperty(
  'with enough vehicles, only units that no vehicle can carry stay behind',
  createRequestArbitrary({
    itemArbitrary: anyItemArbitrary.map((item) => ({ ...item, qty: Math.ceil(item.qty / 4) })),
    vehicleArbitrary: createVehicleArbitrary().map((vehicle) => ({ ...vehicle, available: 999 })),
  }),
  (_request, result) => {
    expect(result.unplacedItems.filter(({ reason }) => reason === 'no-space')).toEqual([]);
  },
);

testProperty(
  'steps count up from 0 and each holds one item',
  createRequestArbitrary(),
  (_request, result) => {
    for (const { placements } of result.loads) {
      const steps = [
        ...new Set(placements.map(({ stepIndex, itemId }) => `${stepIndex} ${itemId}`)),
      ];
      const stepIndexes = placements.map(({ stepIndex }) => stepIndex);
      expect(steps.map((step) => parseInt(step, 10))).toEqual([...steps.keys()]);
      expect(stepIndexes).toEqual(stepIndexes.toSorted((a, b) => a - b));
    }
  },
);
