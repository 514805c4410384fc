import { CATALOG_FIGURES } from './marketCatalog';
import type { Vehicle } from './vehicleSchema';
import { computeAxleLoads, groupAxles } from '../../../../modules/packing-engine/src/axleModel';
import type { Axle, EngineVehicle } from '../../../../modules/packing-engine/src/types';
import { sumBy } from '../../../shared/collections/collections';

type BodyFigures = Pick<Vehicle, 'kind' | 'innerLMm' | 'payloadKg'>;
type AxleSetup = Pick<Vehicle, 'axles' | 'kingpinPosMm'>;

/** On a shorter semi-trailer, the preset's trailer axles would reach the tractor. */
const MIN_SEMI_TRAILER_LENGTH_MM = 9000;
/** In the distance between two vehicles, another kind counts like a 35% longer body. */
const OTHER_KIND_DISTANCE = 0.3;
const PAYLOAD_DISTANCE_WEIGHT = 0.5;
/** A raised axle limit leaves room for a load that is not perfectly even. */
const RAISED_LIMIT_RATIO = 1.05;
const LIMIT_STEP_KG = 100;
const POSITION_STEP_MM = 10;

function getDistance(first: BodyFigures, second: BodyFigures): number {
  return (
    Math.abs(Math.log(first.innerLMm / second.innerLMm)) +
    Math.abs(Math.log(first.payloadKg / second.payloadKg)) * PAYLOAD_DISTANCE_WEIGHT +
    (first.kind === second.kind ? 0 : OTHER_KIND_DISTANCE)
  );
}

function findNearestTruck(body: BodyFigures): EngineVehicle {
  return CATALOG_FIGURES.filter((truck) => truck.kind !== 'container')
    .filter((truck) => truck.kingpinPosMm === null || body.innerLMm >= MIN_SEMI_TRAILER_LENGTH_MM)
    .reduce((nearest, truck) =>
      getDistance(truck, body) < getDistance(nearest, body) ? truck : nearest,
    );
}

/** Moves the rearmost axle group to the same share of the new length, keeping its spacing. */
export function moveRearAxles(
  truck: AxleSetup & Pick<Vehicle, 'innerLMm'>,
  innerLMm: number,
): Axle[] {
  const rearIndexes = groupAxles(truck).at(-1) ?? [];
  const meanPosMm = sumBy(rearIndexes, (index) => truck.axles[index].posMm) / rearIndexes.length;
  const stepCount = Math.round((meanPosMm * (innerLMm / truck.innerLMm - 1)) / POSITION_STEP_MM);
  return truck.axles.map((axle, index) => ({
    ...axle,
    posMm: axle.posMm + (rearIndexes.includes(index) ? stepCount * POSITION_STEP_MM : 0),
  }));
}

function raiseLimit(axle: Axle, loadKg: number): Axle {
  if (loadKg <= axle.maxKg) return axle;
  return {
    ...axle,
    maxKg: Math.ceil((loadKg * RAISED_LIMIT_RATIO) / LIMIT_STEP_KG) * LIMIT_STEP_KG,
  };
}

/** The axles of the nearest catalog truck, adapted so that an evenly spread full payload is within their limits. */
export function createAxlePreset(body: BodyFigures): AxleSetup {
  if (body.kind === 'container') return { axles: [], kingpinPosMm: null };
  const truck = findNearestTruck(body);
  const { kingpinPosMm } = truck;
  const axles = moveRearAxles(truck, body.innerLMm);
  const loadsKg = computeAxleLoads({ axles, kingpinPosMm }, body.payloadKg, body.innerLMm / 2);
  return { kingpinPosMm, axles: axles.map((axle, index) => raiseLimit(axle, loadsKg[index])) };
}
