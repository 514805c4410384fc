import { drawSolid, drawSolids } from './drawSolids';
import { createBounds, createFace, type Bounds, type Shape, type Solid } from './shapes';
import { shadeColor, type Colors } from '../theme/colors';

/** Millimeters, with the cargo floor at z = 0. A vehicle without axles is drawn without a cab. */
export type VehicleOutline = {
  lengthMm: number;
  widthMm: number;
  heightMm: number;
  isEnclosed: boolean;
  axlePositionsMm: number[];
  upperDeck: { lengthMm: number; heightMm: number } | null;
};

const FLOOR_THICKNESS_MM = 110;
const WHEEL = { diameterMm: 900, widthMm: 280, hubRatio: 0.5, topMm: -140 };
const CAB = { lengthMm: 1550, gapMm: 140, bottomMm: -620, heightRatio: 0.72, overhangMm: 950 };

function drawWheel(xMm: number, yMm: number, colors: Colors): Shape[] {
  const createDisc = (diameterMm: number, widthMm: number, color: string): Solid => ({
    ...createBounds(
      [xMm - diameterMm / 2, yMm, WHEEL.topMm - (WHEEL.diameterMm + diameterMm) / 2],
      [diameterMm, widthMm, diameterMm],
    ),
    color,
    cylinderAxis: 'y',
  });
  return [
    createDisc(WHEEL.diameterMm, WHEEL.widthMm, colors.vehicleTire),
    createDisc(WHEEL.diameterMm * WHEEL.hubRatio, 0, shadeColor(colors.vehicleChassis, 0.3)),
  ].flatMap(drawSolid);
}

function drawCab({ widthMm, heightMm, axlePositionsMm }: VehicleOutline, colors: Colors): Shape[] {
  const noseMm = Math.min(-CAB.lengthMm - CAB.gapMm, Math.min(...axlePositionsMm) - CAB.overhangMm);
  const roofMm = heightMm * CAB.heightRatio;
  const cab = createBounds(
    [noseMm, 0, CAB.bottomMm],
    [CAB.lengthMm, widthMm, roofMm - CAB.bottomMm],
  );
  const window = createBounds([noseMm + 140, 0, roofMm * 0.42], [900, 0, roofMm * 0.45]);
  return [
    ...drawSolid({ ...cab, color: colors.vehicleCab }),
    { outlines: [createFace(window, 'y', 0)], fill: colors.vehicleGlass },
  ];
}

function drawRunningGear(vehicle: VehicleOutline, colors: Colors): Shape[] {
  const { lengthMm, widthMm, axlePositionsMm } = vehicle;
  if (axlePositionsMm.length === 0) return [];
  const positionsMm = [...axlePositionsMm].sort((first, second) => first - second);
  const startMm = Math.min(positionsMm[0], -CAB.gapMm);
  const chassis = createBounds(
    [startMm, widthMm * 0.12, -420],
    [lengthMm * 0.97 - startMm, widthMm * 0.76, 420 - FLOOR_THICKNESS_MM],
  );
  return [
    ...positionsMm.flatMap((xMm) => drawWheel(xMm, widthMm - WHEEL.widthMm, colors)),
    ...drawCab(vehicle, colors),
    ...drawSolid({ ...chassis, color: shadeColor(colors.vehicleChassis, -0.35) }),
    ...positionsMm.flatMap((xMm) => drawWheel(xMm, 0, colors)),
  ];
}

function drawFarWalls(space: Bounds, colors: Colors): Shape {
  return {
    outlines: [createFace(space, 'y', space.max.y), createFace(space, 'x', 0)],
    fill: colors.vehicleBody,
    fillOpacity: 0.3,
    stroke: colors.vehicleChassis,
    strokeWidth: 0.8,
  };
}

function drawNearFrame(space: Bounds, colors: Colors): Shape[] {
  const [floorLeft, floorRight, roofRight, roofLeft] = createFace(space, 'x', space.max.x);
  return [
    {
      outlines: [[{ ...roofLeft, x: 0 }, roofLeft]],
      stroke: colors.vehicleChassis,
      strokeWidth: 0.8,
    },
    {
      outlines: [[floorLeft, roofLeft, roofRight, floorRight]],
      stroke: colors.accentFill,
      strokeWidth: 2.5,
    },
  ];
}

/** The vehicle with see-through walls and its door outlined, around `cargo`. */
export function drawVehicle(vehicle: VehicleOutline, cargo: Solid[], colors: Colors): Shape[] {
  const { lengthMm, widthMm, heightMm, isEnclosed, upperDeck } = vehicle;
  const space = createBounds([0, 0, 0], [lengthMm, widthMm, heightMm]);
  const floor = createBounds([0, 0, -FLOOR_THICKNESS_MM], [lengthMm, widthMm, FLOOR_THICKNESS_MM]);
  const upperDecks = (upperDeck ? [upperDeck] : []).map((deck) => ({
    ...createBounds([0, 0, 0], [deck.lengthMm, widthMm, deck.heightMm]),
    color: colors.vehicleBody,
  }));
  return [
    ...drawRunningGear(vehicle, colors),
    ...drawSolid({ ...floor, color: colors.vehicleBody }),
    ...(isEnclosed ? [drawFarWalls(space, colors)] : []),
    ...drawSolids([...upperDecks, ...cargo]),
    ...(isEnclosed ? drawNearFrame(space, colors) : []),
  ];
}
