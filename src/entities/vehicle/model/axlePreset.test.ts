import fc from 'fast-check';

import { createAxlePreset } from './axlePreset';
import { CATALOG_FIGURES } from './marketCatalog';
import { VEHICLE_RANGES, vehicleSchema } from './vehicleSchema';
import { computeAxleLoads, getMinAxleLoad } from '../../../../modules/packing-engine/src/axleModel';
import { buildOwnCopy, buildVehicle } from '../../../../test/builders';

const catalogTrucks = CATALOG_FIGURES.filter((vehicle) => vehicle.kind !== 'container');

const bodyArbitrary = fc.record({
  kind: fc.constantFrom('box', 'flatbed'),
  innerLMm: fc.integer(VEHICLE_RANGES.dimensionMm),
  payloadKg: fc.integer(VEHICLE_RANGES.payloadKg),
});

function listIllegalAxlesAtFullPayload(vehicle) {
  const loadsKg = computeAxleLoads(vehicle, vehicle.payloadKg, vehicle.innerLMm / 2);
  return vehicle.axles.filter(
    (axle, index) => loadsKg[index] > axle.maxKg || loadsKg[index] < getMinAxleLoad(axle),
  );
}

test.each(catalogTrucks)('$id takes its full payload, spread evenly, with legal axles', (truck) => {
  expect(listIllegalAxlesAtFullPayload(truck)).toEqual([]);
});

test.each(catalogTrucks)('a body like that of $id gets its axles unchanged', (truck) => {
  expect(createAxlePreset(truck)).toEqual({ axles: truck.axles, kingpinPosMm: truck.kingpinPosMm });
});

test('any body takes its full payload, spread evenly, on its preset axles', () => {
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      expect(listIllegalAxlesAtFullPayload({ ...body, ...createAxlePreset(body) })).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a vehicle with preset axles is valid', () => {
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      const vehicle = buildVehicle({ ...body, ...createAxlePreset(body) });
      expect(vehicleSchema.safeParse(vehicle).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a shorter trailer moves its axle group forward and keeps the spacing', () => {
  const { axles } = createAxlePreset({ ...buildOwnCopy('trailer'), innerLMm: 12_240 });
  expect(axles.map((axle) => axle.posMm)).toEqual([-1660, 2140, 7060, 8370, 9680]);
});

test('a higher payload raises only the limit that it exceeds', () => {
  const { axles } = createAxlePreset({ ...buildOwnCopy('truck-18-t'), payloadKg: 11_000 });
  expect(axles.map((axle) => axle.maxKg)).toEqual([7500, 13_000]);
});

test('a short flatbed is a rigid truck', () => {
  const preset = createAxlePreset({ kind: 'flatbed', innerLMm: 6200, payloadKg: 9000 });
  expect(preset.kingpinPosMm).toBeNull();
});

test('a container has no axles', () => {
  const preset = createAxlePreset({ kind: 'container', innerLMm: 5898, payloadKg: 28_000 });
  expect(preset).toEqual({ axles: [], kingpinPosMm: null });
});
