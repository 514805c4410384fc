import { isTractorAxle } from '../../../../modules/packing-engine/src/axleModel';
import { getUpperDeck } from '../../../../modules/packing-engine/src/geometry';
import type { EngineVehicle } from '../../../../modules/packing-engine/src/types';

/** The ways in which figures that are each in range can contradict each other. */
export const VEHICLE_PROBLEMS = [
  'deck-figure-missing',
  'upper-deck-too-long',
  'upper-deck-too-low',
  'upper-deck-too-high',
  'wider-than-body',
  'higher-than-body',
  'empty-load-above-limit',
  'axle-behind-body',
  'container-with-axles',
  'kingpin-behind-body',
  'kingpin-without-tractor-axle',
  'kingpin-without-trailer-axle',
] as const;

/** How far behind the cargo space an axle can be, as under a tail lift or ramps. */
const MAX_AXLE_OVERHANG_MM = 1000;

type VehicleProblem = (typeof VEHICLE_PROBLEMS)[number];

type Finding = { path: (string | number)[]; problem: VehicleProblem };

function reportIf(
  isViolated: boolean,
  problem: VehicleProblem,
  ...path: Finding['path']
): Finding[] {
  return isViolated ? [{ path, problem }] : [];
}

function findDeckProblems(vehicle: EngineVehicle): Finding[] {
  if (vehicle.kind !== 'stepdeck') return [];
  const upperDeck = getUpperDeck(vehicle);
  if (upperDeck === null) {
    return (['deckUpperLMm', 'deckUpperHMm', 'deckLowerHMm'] as const).flatMap((field) =>
      reportIf(vehicle[field] === null, 'deck-figure-missing', field),
    );
  }
  return [
    ...reportIf(upperDeck.lengthMm >= vehicle.innerLMm, 'upper-deck-too-long', 'deckUpperLMm'),
    ...reportIf(upperDeck.heightMm <= 0, 'upper-deck-too-low', 'deckUpperHMm'),
    ...reportIf(upperDeck.heightMm >= vehicle.innerHMm, 'upper-deck-too-high', 'deckUpperHMm'),
  ];
}

function findClearanceProblems(vehicle: EngineVehicle): Finding[] {
  return [
    ...reportIf((vehicle.doorWMm ?? 0) > vehicle.innerWMm, 'wider-than-body', 'doorWMm'),
    ...(['doorHMm', 'sideHeightLimitMm', 'frontHeightLimitMm'] as const).flatMap((field) =>
      reportIf((vehicle[field] ?? 0) > vehicle.innerHMm, 'higher-than-body', field),
    ),
  ];
}

function findAxleProblems({ kind, axles, innerLMm }: EngineVehicle): Finding[] {
  const maxPosMm = innerLMm + MAX_AXLE_OVERHANG_MM;
  return [
    ...reportIf(kind === 'container' && axles.length > 0, 'container-with-axles', 'axles'),
    ...axles.flatMap(({ posMm, emptyKg, maxKg }, index) => [
      ...reportIf(emptyKg > maxKg, 'empty-load-above-limit', 'axles', index, 'emptyKg'),
      ...reportIf(posMm > maxPosMm, 'axle-behind-body', 'axles', index, 'posMm'),
    ]),
  ];
}

function findKingpinProblems({ axles, kingpinPosMm, innerLMm }: EngineVehicle): Finding[] {
  if (kingpinPosMm === null) return [];
  const tractorAxleCount = axles.filter((axle) => isTractorAxle(axle, kingpinPosMm)).length;
  return [
    ...reportIf(kingpinPosMm >= innerLMm, 'kingpin-behind-body', 'kingpinPosMm'),
    ...reportIf(tractorAxleCount === 0, 'kingpin-without-tractor-axle', 'kingpinPosMm'),
    ...reportIf(tractorAxleCount === axles.length, 'kingpin-without-trailer-axle', 'kingpinPosMm'),
  ];
}

/** Each problem with the path of the field to correct. */
export function findVehicleProblems(vehicle: EngineVehicle): Finding[] {
  return [findDeckProblems, findClearanceProblems, findAxleProblems, findKingpinProblems].flatMap(
    (findProblems) => findProblems(vehicle),
  );
}
