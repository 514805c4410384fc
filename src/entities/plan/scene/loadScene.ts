// The 3D scene of one load, for the viewer and the report.
import { Group, Mesh, PerspectiveCamera, type ShaderMaterial } from 'three';

import {
  FIELD_OF_VIEW_DEGREES,
  getCameraBasis,
  getCameraPosition,
  getMmPerScreenUnit,
  type CameraPose,
  type Viewport,
} from './camera';
import { createGravityMarker } from './gravityMarker';
import { createUnitGeometries } from './unitGeometries';
import { createFadedMaterial, createSolidMaterial } from './unitMaterial';
import { createVehicleMeshes } from './vehicleMeshes';
import type { Colors } from '../../../shared/theme/colors';
import type { IndexRange, Load } from '../model/loads';
import type { Point } from '../model/placedUnits';

/** Points, on each of the two faces that meet at an edge. */
const EDGE_WIDTH = 0.55;
/** Points. */
const MARKER_RADIUS = 7;
const FOCUS_LIGHTENING = 0.3;
const NEAR_PLANE_RATIO = 0.05;
/** Beyond the target; more than the longest vehicle. */
const FAR_PLANE_MARGIN_MM = 60_000;

/** What a frame shows of the load. */
export type SceneState = {
  /** The number of steps on board. With a fraction, the next step is sliding. */
  stepsOnBoard: number;
  visibleUnits: IndexRange;
  /** `lighten` brightens `units`, `mute` grays the others, and `x-ray` does both, see-through. */
  focus: { units: IndexRange; style: 'lighten' | 'mute' | 'x-ray' } | null;
  centerOfGravity: Point | null;
};

/** `viewport` is in points, and `pixelRatio` gives the pixels per point. */
export type SceneView = { pose: CameraPose; viewport: Viewport; pixelRatio: number };

export type LoadScene = ReturnType<typeof createLoadScene>;

function applyView(camera: PerspectiveCamera, { pose, viewport }: SceneView): void {
  camera.position.copy(getCameraPosition(pose));
  camera.up.copy(getCameraBasis(pose).up);
  camera.lookAt(pose.target.x, pose.target.y, pose.target.z);
  camera.aspect = viewport.width / viewport.height;
  camera.near = pose.distanceMm * NEAR_PLANE_RATIO;
  camera.far = pose.distanceMm + FAR_PLANE_MARGIN_MM;
  camera.updateProjectionMatrix();
}

function applyState({ uniforms }: ShaderMaterial, state: SceneState, pixelRatio: number): void {
  const { stepsOnBoard, visibleUnits, focus } = state;
  uniforms.stepsOnBoard.value = stepsOnBoard;
  uniforms.visibleUnits.value.set(visibleUnits.start, visibleUnits.end);
  uniforms.focusedUnits.value.set(focus?.units.start ?? 0, focus?.units.end ?? 0);
  uniforms.focusLightening.value = focus?.style === 'mute' ? 0 : FOCUS_LIGHTENING;
  uniforms.contextMuting.value = focus?.style === 'mute' ? 1 : 0;
  uniforms.edgeWidthPx.value = EDGE_WIDTH * pixelRatio;
}

/** The scene has at most 12 meshes, however many units the load has. */
export function createLoadScene(load: Load, colors: Colors) {
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
  const unitGeometries = createUnitGeometries(load);
  const fadedMaterial = createFadedMaterial(load.units.length);
  const solidMaterial = createSolidMaterial();
  const marker = createGravityMarker();
  const meshes = [
    ...createVehicleMeshes(load.vehicle, colors),
    ...unitGeometries.map((geometry) => new Mesh(geometry, fadedMaterial)),
    ...unitGeometries.map((geometry) => new Mesh(geometry, solidMaterial)),
    ...marker.meshes,
  ];
  meshes.forEach((mesh, index) => {
    mesh.renderOrder = index;
    // The shader positions the units, so their geometry's bounds do not enclose them.
    mesh.frustumCulled = false;
  });

  return {
    root: new Group().add(...meshes),
    camera,

    /** Takes constant time. */
    update(state: SceneState, view: SceneView): void {
      const xRayUnits = state.focus?.style === 'x-ray' ? state.focus.units : null;
      const solidState = xRayUnits ? { ...state, visibleUnits: xRayUnits } : state;
      fadedMaterial.visible = xRayUnits !== null;
      applyState(fadedMaterial, state, view.pixelRatio);
      applyState(solidMaterial, solidState, view.pixelRatio);
      applyView(camera, view);
      const markerRadiusMm = MARKER_RADIUS * getMmPerScreenUnit(view.pose, view.viewport);
      marker.update(state.centerOfGravity, camera, markerRadiusMm);
    },

    /** Frees the GL buffers and programs. A renderer that draws the scene again recreates them. */
    dispose(): void {
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}
