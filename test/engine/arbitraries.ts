// Random but valid engine requests.
import fc from 'fast-check';

import { createBox, createCylinder, createVehicle } from './builders';
import {
  ROTATIONS,
  UPRIGHT_ROTATIONS,
  VEHICLE_KINDS,
  VEHICLE_ORIGINS,
} from '../../modules/packing-engine/src/types';
import type {
  EngineItem,
  EngineRequest,
  EngineVehicle,
  VehicleKind,
} from '../../modules/packing-engine/src/types';

const MAX_STOP_COUNT = 20;

function createRange(min: number, max: number) {
  return fc.integer({ min, max });
}

/** Null in two of three cases. */
function createOptionalRange(min: number, max: number) {
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: createRange(min, max) },
  );
}

// Multiples of 200 mm give equal heights and exact fits, which arbitrary lengths almost never do.
const sideArbitrary = fc.oneof(
  createRange(100, 1400),
  createRange(1, 6).map((count) => count * 200),
);

const constraintsArbitrary = fc.record({
  weightKg: fc.oneof(
    fc.constantFrom(10, 15, 20),
    createRange(1, 60_000).map((value) => value / 100),
  ),
  qty: createRange(1, 16),
  rotations: fc.oneof(
    fc.constantFrom(ROTATIONS, UPRIGHT_ROTATIONS),
    fc.subarray([...ROTATIONS], { minLength: 1 }),
  ),
  noTopLoad: fc.constantFrom(false, false, false, true),
  maxStack: createOptionalRange(1, 4),
  bulgeMm: fc.constantFrom(0, 0, 5, 12),
});

export const boxArbitrary = fc
  .tuple(
    fc.oneof(sideArbitrary, sideArbitrary, createRange(1400, 5000)),
    sideArbitrary,
    sideArbitrary,
    constraintsArbitrary,
  )
  .map(([lengthMm, widthMm, heightMm, constraints]) =>
    createBox('', [lengthMm, widthMm, heightMm], constraints),
  );

export const cylinderArbitrary = fc
  .tuple(
    createRange(150, 1000),
    fc.oneof(sideArbitrary, createRange(1400, 3500)),
    constraintsArbitrary,
  )
  .map(([diameterMm, heightMm, constraints]) =>
    createCylinder('', [diameterMm, heightMm], constraints),
  );

export const anyItemArbitrary = fc.oneof(boxArbitrary, boxArbitrary, cylinderArbitrary);

type AxleLayout = Pick<EngineVehicle, 'axles' | 'kingpinPosMm'>;

function listAxleLayouts(lengthMm: number, payloadKg: number): AxleLayout[] {
  const createAxle = (posMm: number, payloadRatio: number) => ({
    posMm: Math.round(posMm),
    emptyKg: 1500,
    maxKg: 1500 + payloadKg * payloadRatio,
  });
  const rearMm = lengthMm * 0.7;
  return [
    { kingpinPosMm: null, axles: [] },
    { kingpinPosMm: null, axles: [createAxle(-700, 0.35), createAxle(rearMm, 0.85)] },
    {
      kingpinPosMm: null,
      axles: [createAxle(-900, 0.3), createAxle(rearMm, 0.5), createAxle(rearMm + 1300, 0.5)],
    },
    {
      kingpinPosMm: 0,
      axles: [createAxle(-3000, 0.1), createAxle(500, 0.4), createAxle(rearMm + 700, 0.75)],
    },
  ];
}

function createKindArbitrary(
  kind: VehicleKind,
  lengthMm: number,
  payloadKg: number,
): fc.Arbitrary<Partial<EngineVehicle>> {
  const axleArbitrary = fc.constantFrom(...listAxleLayouts(lengthMm, payloadKg));
  const doorArbitrary = fc.record({
    doorWMm: createOptionalRange(1000, 2400),
    doorHMm: createOptionalRange(1000, 2400),
  });
  const deckArbitrary = fc.record({
    deckUpperLMm: createRange(500, lengthMm - 1000),
    deckUpperHMm: createRange(1100, 1600),
    deckLowerHMm: fc.constant(1000),
  });
  const partsByKind: Record<VehicleKind, fc.Arbitrary<Partial<EngineVehicle>>[]> = {
    box: [axleArbitrary, doorArbitrary],
    container: [doorArbitrary],
    flatbed: [axleArbitrary],
    stepdeck: [axleArbitrary, deckArbitrary],
  };
  return fc.tuple(...partsByKind[kind]).map((parts) => Object.assign({ kind }, ...parts));
}

export function createVehicleArbitrary(kinds: readonly VehicleKind[] = VEHICLE_KINDS) {
  return fc
    .record({
      kind: fc.constantFrom(...kinds),
      origin: fc.constantFrom(...VEHICLE_ORIGINS),
      innerLMm: createRange(2500, 13600),
      innerWMm: createRange(1500, 2600),
      innerHMm: createRange(1500, 3000),
      sideHeightLimitMm: createOptionalRange(600, 2400),
      frontHeightLimitMm: createOptionalRange(600, 2400),
      payloadKg: createRange(500, 25_000),
      costPerTrip: createRange(0, 200_000).map((cents) => cents / 100),
      available: fc.constantFrom(1, 1, 1, 2, 3, 0),
    })
    .chain((figures) =>
      createKindArbitrary(figures.kind, figures.innerLMm, figures.payloadKg).map((kindFigures) =>
        createVehicle('', [0, 0, 0], { ...figures, ...kindFigures }),
      ),
    );
}

type RequestParts = {
  itemArbitrary?: fc.Arbitrary<EngineItem>;
  vehicleArbitrary?: fc.Arbitrary<EngineVehicle>;
  stopCountArbitrary?: fc.Arbitrary<number>;
};

export function createRequestArbitrary({
  itemArbitrary = anyItemArbitrary,
  vehicleArbitrary = createVehicleArbitrary(),
  stopCountArbitrary = fc.oneof(createRange(1, 3), createRange(1, MAX_STOP_COUNT)),
}: RequestParts = {}): fc.Arbitrary<EngineRequest> {
  return stopCountArbitrary.chain((stopCount) =>
    fc.record({
      mode: fc.constantFrom('selected', 'recommend'),
      items: fc
        .array(itemArbitrary, { minLength: stopCount, maxLength: stopCount + 5 })
        .map((items) =>
          items.map((item, index) => ({
            ...item,
            id: `item-${index}`,
            stop: (index % stopCount) + 1,
          })),
        ),
      vehicles: fc
        .array(vehicleArbitrary, { minLength: 1, maxLength: 3 })
        .map((vehicles) =>
          vehicles.map((vehicle, index) => ({ ...vehicle, id: `vehicle-${index}` })),
        ),
    }),
  );
}
