import { BoxGeometry, Color, Mesh, MeshBasicMaterial, type Camera } from 'three';

import { createShadedGeometry, type Face } from './shading';
import { palettes } from '../../../shared/theme/colors';
import type { Point } from '../model/placedUnits';

const QUARTER_TURN = Math.PI / 2;
const QUARTER_SEGMENT_COUNT = 8;
const RIM_RATIO = 1.2;
const PLUMB_LINE_WIDTH_RATIO = 0.16;
const { text: LIGHT, background: DARK } = palettes.dark;

/** The quartered circle that marks a center of gravity, of radius 1. */
function createSymbolGeometry() {
  const createQuarter = (quarterIndex: number, radius: number, color: string): Face => {
    const arc = Array.from(
      { length: QUARTER_SEGMENT_COUNT + 1 },
      (_, index): Face['corners'][number] => {
        const angle = QUARTER_TURN * (quarterIndex + index / QUARTER_SEGMENT_COUNT);
        return [radius * Math.cos(angle), radius * Math.sin(angle), 0];
      },
    );
    return { corners: [[0, 0, 0], ...arc], normal: { x: 0, y: 0, z: 1 }, color: new Color(color) };
  };
  return createShadedGeometry([
    ...[0, 1, 2, 3].map((quarterIndex) => createQuarter(quarterIndex, RIM_RATIO, LIGHT)),
    ...[0, 2].map((quarterIndex) => createQuarter(quarterIndex, 1, DARK)),
  ]);
}

/** The symbol and its plumb line to the floor. Both show through the cargo. */
export function createGravityMarker() {
  const overlay = { transparent: true, depthTest: false };
  const plumbLine = new Mesh(
    new BoxGeometry(PLUMB_LINE_WIDTH_RATIO, PLUMB_LINE_WIDTH_RATIO, 1).translate(0, 0, -0.5),
    new MeshBasicMaterial({ ...overlay, color: LIGHT, opacity: 0.7 }),
  );
  const symbol = new Mesh(
    createSymbolGeometry(),
    new MeshBasicMaterial({ ...overlay, vertexColors: true }),
  );
  return {
    meshes: [plumbLine, symbol],
    update(center: Point | null, camera: Camera, radiusMm: number): void {
      symbol.visible = plumbLine.visible = center !== null;
      if (!center) return;
      symbol.position.copy(center);
      symbol.quaternion.copy(camera.quaternion);
      symbol.scale.setScalar(radiusMm);
      plumbLine.position.copy(center);
      plumbLine.scale.set(radiusMm, radiusMm, center.z);
    },
  };
}
