import fc from 'fast-check';

import { createRay, fitCamera, getCameraBasis, type CameraPose, type Viewport } from './camera';
import { addScaled } from './vectors';
import { getVehicleOutline } from './vehicleParts';
import { buildOwnCopy } from '../../../../test/builders';
import { computeDotProduct } from '../../../shared/drawing/shapes';
import type { Point } from '../model/placedUnits';

const VEHICLE_IDS = ['van-3-5-t', 'trailer', 'step-deck-53-ft', 'flatbed-48-ft', 'container-20-ft'];

/** The largest offset of `points` from the center of the screen, where 1 is its edge. */
function measureExtent(points: Point[], pose: CameraPose, viewport: Viewport): number {
  const { right, up, backward } = getCameraBasis(pose);
  const corner = createRay(pose, viewport, { x: 0, y: 0 });
  const getSlope = (direction: Point, axis: Point) =>
    Math.abs(computeDotProduct(direction, axis) / computeDotProduct(direction, backward));
  return Math.max(
    ...points.flatMap((point) =>
      [right, up].map(
        (axis) =>
          getSlope(addScaled(point, corner.origin, -1), axis) / getSlope(corner.direction, axis),
      ),
    ),
  );
}

test('a fitted vehicle spans the screen without leaving it, from any angle and on any screen', () => {
  const side = fc.integer({ min: 120, max: 1400 });
  const angle = (max: number) => fc.double({ min: 0, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...VEHICLE_IDS),
      fc.record({ azimuth: angle(2 * Math.PI), elevation: angle(Math.PI / 2) }),
      fc.record({ width: side, height: side }),
      (vehicleId, angles, viewport) => {
        const outline = getVehicleOutline(buildOwnCopy(vehicleId));
        const extent = measureExtent(outline, fitCamera(outline, angles, viewport), viewport);
        expect(extent).toBeCloseTo(0.92);
      },
    ),
    { seed: 1 },
  );
});
