import { drawSolids } from './drawSolids';
import { drawVehicle, type VehicleOutline } from './drawVehicle';
import { createBounds, type Shape, type Solid } from './shapes';
import { getStopColor, shadeColor, type Colors } from '../theme/colors';

const TRUCK: VehicleOutline = {
  lengthMm: 6400,
  widthMm: 2400,
  heightMm: 2400,
  isEnclosed: true,
  axlePositionsMm: [-800, 4400],
  upperDeck: null,
};

function createBlock(color: string, corner: number[], size: number[], counts = [1, 1, 1]): Solid {
  const [x, y, z] = counts;
  return { ...createBounds(corner, size), color, counts: { x, y, z } };
}

function createDrum(color: string, corner: number[]): Solid {
  return { ...createBounds(corner, [580, 580, 880]), color, cylinderAxis: 'z' };
}

function drawPallet(colors: Colors): Shape[] {
  const wood = colors.vehicleBody;
  return drawSolids([
    ...[0, 540, 1080].map((xMm) => createBlock(wood, [xMm, 0, 0], [120, 800, 100])),
    createBlock(wood, [0, 0, 100], [1200, 800, 40], [1, 5, 1]),
    createBlock(colors.accentFill, [0, 0, 140], [1200, 800, 380], [3, 2, 1]),
    createBlock(shadeColor(colors.accentFill, 0.2), [0, 0, 520], [800, 800, 380], [2, 2, 1]),
    createDrum(colors.secondaryFill, [1400, 220, 0]),
  ]);
}

function drawRack(colors: Colors): Shape[] {
  const posts = [-60, 2400].flatMap((xMm) =>
    [0, 640].map((yMm) => createBlock(colors.vehicleChassis, [xMm, yMm, 0], [60, 60, 1150])),
  );
  const shelves = [100, 1100].map((zMm) =>
    createBlock(colors.vehicleBody, [0, 0, zMm], [2400, 700, 50]),
  );
  return drawSolids([
    ...posts,
    ...shelves,
    createBlock(getStopColor(1), [120, 40, 150], [1100, 600, 640], [2, 1, 2]),
    createBlock(getStopColor(4), [1400, 40, 150], [760, 600, 460]),
    createBlock(colors.accentFill, [200, 60, 1150], [620, 560, 520]),
    createBlock(getStopColor(3), [1000, 60, 1150], [1200, 560, 340], [3, 1, 1]),
  ]);
}

function drawFirstBoxes(colors: Colors): Shape[] {
  const cargo = [
    createBlock(colors.accentFill, [0, 0, 0], [1400, 2400, 600], [2, 3, 1]),
    createBlock(colors.accentFill, [0, 800, 600], [700, 1600, 1200], [1, 2, 2]),
    createBlock(colors.accentFill, [700, 1600, 600], [700, 800, 600]),
  ];
  return drawVehicle(TRUCK, cargo, colors);
}

function drawFullLoad(colors: Colors): Shape[] {
  const drumCorners = [
    ...[10, 610, 1210, 1810].map((yMm) => [3300, yMm, 0]),
    ...[310, 910, 1510].map((yMm) => [3810, yMm, 0]),
  ];
  const cargo = [
    createBlock(getStopColor(4), [0, 0, 0], [1400, 2400, 2100], [2, 4, 3]),
    createBlock(getStopColor(3), [1400, 0, 0], [1850, 2400, 800], [2, 3, 2]),
    createBlock(shadeColor(getStopColor(3), 0.25), [1400, 0, 800], [1850, 2400, 1100], [3, 4, 2]),
    ...drumCorners.map((corner) => createDrum(shadeColor(getStopColor(2), 0.1), corner)),
    createBlock(getStopColor(1), [4450, 0, 0], [1200, 2400, 1600], [2, 4, 4]),
    createBlock(shadeColor(getStopColor(1), 0.3), [5650, 0, 0], [600, 2400, 1200], [1, 3, 1]),
  ];
  return drawVehicle(TRUCK, cargo, colors);
}

export const ILLUSTRATIONS = {
  shipment: drawFirstBoxes,
  cargo: drawPallet,
  library: drawRack,
  fleet: (colors: Colors) => drawVehicle(TRUCK, [], colors),
  plans: drawFullLoad,
};
