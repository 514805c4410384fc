import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

import { listPictures } from './pictures';
import type { Load } from '../../../entities/plan';
import { fitCamera } from '../../../entities/plan/scene/camera';
import { createLoadScene } from '../../../entities/plan/scene/loadScene';
import { getVehicleOutline } from '../../../entities/plan/scene/vehicleParts';
import type { CaptureGlFrame } from '../../../shared/services/services';
import { palettes } from '../../../shared/theme/colors';

/** Pixels per point on paper, which sets the width of the units' edges. */
const PIXEL_RATIO = 2;

/** three expects a canvas element, of which it needs only these members. */
function createRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    getContext: () => gl,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  const renderer = new WebGLRenderer({ canvas: canvas as unknown as HTMLCanvasElement });
  renderer.setClearColor(palettes.light.surface);
  return renderer;
}

/** Draws the pictures of `loads` one by one, and resolves to their data URIs by key. */
export async function capturePictures(
  loads: Load[],
  gl: ExpoWebGLRenderingContext,
  captureFrame: CaptureGlFrame,
): Promise<Map<string, string>> {
  const pictures = new Map<string, string>();
  const viewport = {
    width: gl.drawingBufferWidth / PIXEL_RATIO,
    height: gl.drawingBufferHeight / PIXEL_RATIO,
  };
  const renderer = createRenderer(gl);
  // After a failure, destroying the context frees what is left.
  for (const load of loads) {
    const scene = createLoadScene(load, palettes.light);
    const outline = getVehicleOutline(load.vehicle);
    for (const { key, state, angles } of listPictures(load)) {
      const pose = fitCamera(outline, angles, viewport);
      scene.update(state, { pose, viewport, pixelRatio: PIXEL_RATIO });
      pictures.set(key, await captureFrame(gl, () => renderer.render(scene.root, scene.camera)));
    }
    scene.dispose();
  }
  renderer.dispose();
  return pictures;
}
