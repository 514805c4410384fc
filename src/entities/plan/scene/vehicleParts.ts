// A vehicle as extruded side profiles, which the 3D scene and the report's drawings both show.
import { getCorners } from './vectors';
import { getUpperDeck } from '../../../../modules/packing-engine/src/geometry';
import { clamp } from '../../../shared/collections/collections';
import { shadeColor, type Colors } from '../../../shared/theme/colors';
import { isEnclosed, type Vehicle } from '../../vehicle';
import { mergeBounds, type Bounds, type Point } from '../model/placedUnits';

type Range = [minMm: number, maxMm: number];
/** Counterclockwise as seen from the left. All of it is in sight of its first corner. */
type Profile = [xMm: number, zMm: number][];
type Material = 'cab' | 'glass' | 'tire' | 'hub' | 'chassis' | 'deck' | 'frame' | 'door';

export type VehiclePart = { material: Material; profile: Profile; yRange: Range };

// Sizes that a vehicle's figures do not give, for a truck of the reference width.
const REFERENCE_WIDTH_MM = 2450;
const FLOOR_MM = 110;
const FRAME_MM = 36;
const CONTAINER_FRAME_MM = 90;
const DOOR_FRAME_MM = 70;
const HEADBOARD_MM = 900;
const WHEEL = { diameterMm: 1000, minDiameterMm: 300, widthMm: 320, clearanceMm: 150 };
const WHEEL_SEGMENT_COUNT = 28;
const RIGID_CAB = { gapMm: 140, heightMm: 2950 };
const TRACTOR_CAB = { gapMm: 480, heightMm: 3500 };
/** A cab longer than `maxFlatLengthMm` gets a hood. */
const CAB = { minLengthMm: 1650, maxFlatLengthMm: 2350, insetMm: 50, windshieldRakeMm: 260 };
/** Keeps a window or hub in front of the surface that it lies on. */
const RELIEF_MM = 14;

export function getPartColor({ material }: VehiclePart, colors: Colors): string {
  return {
    cab: colors.vehicleCab,
    glass: colors.vehicleGlass,
    tire: shadeColor(colors.vehicleTire, 0.2),
    hub: shadeColor(colors.vehicleChassis, 0.35),
    chassis: shadeColor(colors.vehicleChassis, -0.3),
    deck: shadeColor(colors.vehicleBody, -0.14),
    frame: shadeColor(colors.vehicleChassis, 0.15),
    door: colors.accentFill,
  }[material];
}

function createBlock(material: Material, [x0, x1]: Range, yRange: Range, [z0, z1]: Range) {
  // prettier-ignore
  const profile: Profile = [[x0, z0], [x1, z0], [x1, z1], [x0, z1]];
  return { material, profile, yRange };
}

function createCircle(xMm: number, zMm: number, radiusMm: number): Profile {
  return Array.from({ length: WHEEL_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / WHEEL_SEGMENT_COUNT;
    return [xMm + radiusMm * Math.cos(angle), zMm + radiusMm * Math.sin(angle)];
  });
}

function getProportions(vehicle: Vehicle) {
  const scale = clamp(vehicle.innerWMm / REFERENCE_WIDTH_MM, 0.5, 1);
  const wheelDiameterMm = WHEEL.diameterMm * scale ** 1.5;
  const stepDeckHeightMm = getUpperDeck(vehicle) && vehicle.deckLowerHMm;
  const floorHeightMm = stepDeckHeightMm ?? wheelDiameterMm + WHEEL.clearanceMm;
  const givenPositionsMm = vehicle.axles.map((axle) => axle.posMm);
  const typicalPositionsMm = [-700 * scale, vehicle.innerLMm * 0.68];
  return {
    scale,
    wheelDiameterMm,
    groundMm: -floorHeightMm,
    axlePositionsMm: givenPositionsMm.length > 0 ? givenPositionsMm : typicalPositionsMm,
  };
}

function createWheels(vehicle: Vehicle): VehiclePart[] {
  const { scale, wheelDiameterMm, groundMm, axlePositionsMm } = getProportions(vehicle);
  const widthMm = WHEEL.widthMm * scale;
  const lowerDeckStartMm = getUpperDeck(vehicle)?.lengthMm ?? 0;
  const lowDiameterMm = clamp(-groundMm - WHEEL.clearanceMm, WHEEL.minDiameterMm, wheelDiameterMm);
  return axlePositionsMm.flatMap((xMm) => {
    const radiusMm = (xMm > lowerDeckStartMm ? lowDiameterMm : wheelDiameterMm) / 2;
    return [0, vehicle.innerWMm - widthMm].flatMap((yMm): VehiclePart[] => [
      {
        material: 'tire',
        profile: createCircle(xMm, groundMm + radiusMm, radiusMm),
        yRange: [yMm, yMm + widthMm],
      },
      {
        material: 'hub',
        profile: createCircle(xMm, groundMm + radiusMm, radiusMm / 2),
        yRange: [yMm - RELIEF_MM, yMm + widthMm + RELIEF_MM],
      },
    ]);
  });
}

function createCabAndChassis(vehicle: Vehicle): VehiclePart[] {
  const { scale, wheelDiameterMm, groundMm, axlePositionsMm } = getProportions(vehicle);
  const { innerLMm, innerWMm } = vehicle;
  const { gapMm, heightMm } = vehicle.kingpinPosMm === null ? RIGID_CAB : TRACTOR_CAB;
  const back = -gapMm;
  const nose = Math.min(
    Math.min(...axlePositionsMm) - wheelDiameterMm,
    back - CAB.minLengthMm * scale,
  );
  const hasHood = back - nose > CAB.maxFlatLengthMm * scale;
  const cowl = hasHood ? nose + (back - nose) * 0.34 : nose;
  const bottom = groundMm + wheelDiameterMm * 0.42;
  const roof = groundMm + heightMm * scale;
  const belt = bottom + (roof - bottom) * 0.52;
  const brow = roof - (roof - bottom) * 0.1;
  const rake = CAB.windshieldRakeMm * (hasHood ? 1.8 : 1) * scale;
  const pillar = 130 * scale;
  const windowEnd = Math.min(back - 3 * pillar, cowl + 1350 * scale);
  const bumperTop = bottom + 300 * scale;
  const chassisEnd = Math.max(innerLMm * 0.96, ...axlePositionsMm);
  const getYRange = (insetMm: number): Range => [insetMm, innerWMm - insetMm];
  // prettier-ignore
  const profiles: Record<string, Profile> = {
    body: [[back, bottom], [back, roof], [cowl + rake + pillar, roof], [cowl + rake, brow], [cowl, belt], [nose, belt - (hasHood ? 1.6 : 1) * pillar], [nose, bottom]],
    sideWindow: [[cowl + pillar, belt], [windowEnd, belt], [windowEnd, brow], [cowl + rake + pillar, brow]],
    windshield: [[cowl - RELIEF_MM, belt], [cowl + RELIEF_MM, belt], [cowl + rake + RELIEF_MM, brow], [cowl + rake - RELIEF_MM, brow]],
  };
  return [
    { material: 'cab', profile: profiles.body, yRange: getYRange(CAB.insetMm) },
    { material: 'glass', profile: profiles.sideWindow, yRange: getYRange(CAB.insetMm - RELIEF_MM) },
    { material: 'glass', profile: profiles.windshield, yRange: getYRange(CAB.insetMm + pillar) },
    createBlock('chassis', [nose - pillar / 2, nose + 3 * pillar], getYRange(2 * RELIEF_MM), [
      bottom - RELIEF_MM,
      bumperTop,
    ]),
    createBlock('chassis', [back, chassisEnd], getYRange(innerWMm * 0.2), [
      Math.min(groundMm / 2, -2 * FLOOR_MM),
      -FLOOR_MM,
    ]),
  ];
}

function createDecks(vehicle: Vehicle): VehiclePart[] {
  const yRange: Range = [0, vehicle.innerWMm];
  const upperDeck = getUpperDeck(vehicle);
  const { lengthMm, heightMm } = upperDeck ?? { lengthMm: 0, heightMm: 0 };
  const floor = createBlock('deck', [lengthMm, vehicle.innerLMm], yRange, [-FLOOR_MM, 0]);
  if (!upperDeck) return [floor];
  const underside = heightMm - FLOOR_MM;
  const riserStart = Math.max(0, lengthMm - 2 * FLOOR_MM);
  return [
    floor,
    createBlock('deck', [0, lengthMm], yRange, [underside, heightMm]),
    createBlock('deck', [riserStart, lengthMm], yRange, [-FLOOR_MM, underside]),
    createBlock(
      'chassis',
      [0, riserStart],
      [vehicle.innerWMm * 0.3, vehicle.innerWMm * 0.7],
      [-FLOOR_MM, underside],
    ),
  ];
}

/** Two posts and a beam around an opening that is centered across the vehicle. */
function createPortal(
  material: Material,
  xRange: Range,
  [left, right]: Range,
  heightMm: number,
): VehiclePart[] {
  const thickness = xRange[1] - xRange[0];
  const postRange: Range = [-FLOOR_MM, heightMm];
  return [
    createBlock(material, xRange, [left - thickness, left], postRange),
    createBlock(material, xRange, [right, right + thickness], postRange),
    createBlock(
      material,
      xRange,
      [left - thickness, right + thickness],
      [heightMm, heightMm + thickness],
    ),
  ];
}

function createEnclosure(vehicle: Vehicle): VehiclePart[] {
  const { innerLMm, innerWMm, innerHMm } = vehicle;
  const frame = vehicle.kind === 'container' ? CONTAINER_FRAME_MM : FRAME_MM;
  const doorInset = (innerWMm - (vehicle.doorWMm ?? innerWMm)) / 2;
  const sides: Range[] = [
    [-frame, 0],
    [innerWMm, innerWMm + frame],
  ];
  const railHeights: Range[] = [
    [-FLOOR_MM, 0],
    [innerHMm, innerHMm + frame],
  ];
  return [
    ...createPortal('frame', [-frame, 0], [0, innerWMm], innerHMm),
    ...sides.flatMap((side) =>
      railHeights.map((height) => createBlock('frame', [0, innerLMm], side, height)),
    ),
    ...createPortal('frame', [innerLMm, innerLMm + frame], [0, innerWMm], innerHMm),
    ...createPortal(
      'door',
      [innerLMm + frame, innerLMm + frame + DOOR_FRAME_MM],
      [doorInset, innerWMm - doorInset],
      vehicle.doorHMm ?? innerHMm,
    ),
  ];
}

/** An open deck has a headboard, and its loading edge has the color of a door. */
function createOpenDeckEnds(vehicle: Vehicle): VehiclePart[] {
  const { innerLMm, innerWMm } = vehicle;
  const deckMm = getUpperDeck(vehicle)?.heightMm ?? 0;
  return [
    createBlock(
      'frame',
      [-2 * FRAME_MM, 0],
      [0, innerWMm],
      [deckMm - FLOOR_MM, deckMm + HEADBOARD_MM],
    ),
    createBlock(
      'door',
      [innerLMm, innerLMm + 2 * DOOR_FRAME_MM],
      [0, innerWMm],
      [-2 * FLOOR_MM, 0],
    ),
  ];
}

export function createVehicleParts(vehicle: Vehicle): VehiclePart[] {
  const hasWheels = vehicle.kind !== 'container';
  return [
    ...(hasWheels ? [...createCabAndChassis(vehicle), ...createWheels(vehicle)] : []),
    ...createDecks(vehicle),
    ...(isEnclosed(vehicle.kind) ? createEnclosure(vehicle) : createOpenDeckEnds(vehicle)),
  ];
}

export function getPartBounds({ profile, yRange }: VehiclePart): Bounds {
  const xValues = profile.map(([x]) => x);
  const zValues = profile.map(([, z]) => z);
  return {
    min: { x: Math.min(...xValues), y: yRange[0], z: Math.min(...zValues) },
    max: { x: Math.max(...xValues), y: yRange[1], z: Math.max(...zValues) },
  };
}

function getCargoSpace({ innerLMm, innerWMm, innerHMm }: Vehicle): Bounds {
  return { min: { x: 0, y: 0, z: 0 }, max: { x: innerLMm, y: innerWMm, z: innerHMm } };
}

function getAllBounds(vehicle: Vehicle): Bounds[] {
  return [getCargoSpace(vehicle), ...createVehicleParts(vehicle).map(getPartBounds)];
}

/** The bounds of the vehicle and its cargo space. */
export function getVehicleBounds(vehicle: Vehicle): Bounds {
  return mergeBounds(getAllBounds(vehicle));
}

/** A camera that frames these points frames the vehicle and its cargo space. */
export function getVehicleOutline(vehicle: Vehicle): Point[] {
  return getAllBounds(vehicle).flatMap(getCorners);
}
