import {
  Color,
  ExtrudeGeometry,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  Shape,
  Vector2,
  type BufferGeometry,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { mergeShaded } from './shading';
import { createVehicleParts, getPartColor, isEnclosed, type VehiclePart } from './vehicleParts';
import type { Colors } from '../../../shared/theme/colors';
import type { Vehicle } from '../../vehicle';

const WALL_OPACITY = 0.16;
const CORRUGATION_PITCH_MM = 280;
const QUARTER_TURN = Math.PI / 2;

function extrudePart({ profile, yRange: [minY, maxY] }: VehiclePart): BufferGeometry {
  const shape = new Shape(profile.map(([x, z]) => new Vector2(x, z)));
  return new ExtrudeGeometry(shape, { depth: maxY - minY, bevelEnabled: false })
    .rotateX(QUARTER_TURN)
    .translate(0, maxY, 0);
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
  const body = new Mesh(
    mergeShaded(
      createVehicleParts(vehicle).map((part) => ({
        geometry: extrudePart(part),
        color: new Color(getPartColor(part, colors)),
      })),
    ),
    new MeshBasicMaterial({ vertexColors: true }),
  );
  if (!isEnclosed(vehicle)) return [body];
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
