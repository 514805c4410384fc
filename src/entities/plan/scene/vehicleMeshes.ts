import { Color, Mesh, MeshBasicMaterial, PlaneGeometry, type BufferGeometry } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { createShadedGeometry, type Face } from './shading';
import { createVehicleParts, getPartColor, type VehiclePart } from './vehicleParts';
import type { Colors } from '../../../shared/theme/colors';
import { isEnclosed, type Vehicle } from '../../vehicle';

const WALL_OPACITY = 0.16;
const CORRUGATION_PITCH_MM = 280;
const QUARTER_TURN = Math.PI / 2;

/** Built directly, because three's ExtrudeGeometry is several times slower without a JIT. */
function extrudePart({ profile, yRange: [left, right] }: VehiclePart, color: Color): Face[] {
  const sides = profile.map(([x0, z0], index): Face => {
    const [x1, z1] = profile[(index + 1) % profile.length];
    // prettier-ignore
    const corners: Face['corners'] = [[x0, left, z0], [x0, right, z0], [x1, right, z1], [x1, left, z1]];
    return { corners, normal: { x: z1 - z0, y: 0, z: x0 - x1 }, color };
  });
  const reversedProfile = [profile[0], ...profile.slice(1).reverse()];
  return [
    ...sides,
    { corners: profile.map(([x, z]) => [x, left, z]), normal: { x: 0, y: -1, z: 0 }, color },
    {
      corners: reversedProfile.map(([x, z]) => [x, right, z]),
      normal: { x: 0, y: 1, z: 0 },
      color,
    },
  ];
}

/** Walls face inward, so that those between the camera and the cargo are culled. */
function createWallGeometry({ kind, innerLMm, innerWMm, innerHMm }: Vehicle): BufferGeometry {
  const createSidePanels = (centerMm: number, lengthMm: number) =>
    [0, innerWMm].map((yMm) =>
      new PlaneGeometry(lengthMm, innerHMm)
        .rotateX(yMm === 0 ? -QUARTER_TURN : QUARTER_TURN)
        .translate(centerMm, yMm, innerHMm / 2),
    );
  const ribCount = kind === 'container' ? Math.floor(innerLMm / CORRUGATION_PITCH_MM) : 0;
  const ribs = Array.from({ length: ribCount }, (_, index) =>
    createSidePanels(((index + 0.5) * innerLMm) / ribCount, CORRUGATION_PITCH_MM / 2),
  );
  const frontWall = new PlaneGeometry(innerHMm, innerWMm)
    .rotateY(QUARTER_TURN)
    .translate(0, innerWMm / 2, innerHMm / 2);
  return mergeGeometries([frontWall, ...createSidePanels(innerLMm / 2, innerLMm), ...ribs.flat()]);
}

export function createVehicleMeshes(vehicle: Vehicle, colors: Colors) {
  const faces = createVehicleParts(vehicle).flatMap((part) =>
    extrudePart(part, new Color(getPartColor(part, colors))),
  );
  const body = new Mesh(createShadedGeometry(faces), new MeshBasicMaterial({ vertexColors: true }));
  if (!isEnclosed(vehicle.kind)) return [body];
  const walls = new Mesh(
    createWallGeometry(vehicle),
    new MeshBasicMaterial({
      color: colors.vehicleChassis,
      opacity: WALL_OPACITY,
      transparent: true,
      depthWrite: false,
    }),
  );
  return [body, walls];
}
