import { useSyncExternalStore } from 'react';
import { Vector3 } from 'three';

import { readOutcomes } from './outcomeStorage';
import { CARTON, StandInArScene } from './StandInArScene';
import type { Outcomes } from './standInOutcomes';
import type { ArFrame, ArMeasure } from '../../modules/ar-measure/src/types';
import { createViewProjectionMatrix, samplePointCoordinates } from '../../test/ar/syntheticScene';

const FRAME_INTERVAL_MS = 100;
const FRAMES_PER_CLOUD = 2;
const INITIALIZING_FRAME_COUNT = 5;
const POINT_COUNTS = { many: 500, few: 3 };
const CARTON_CENTER = CARTON.bottomCenter.clone().setY(CARTON.height / 2);

const listeners = new Set<Parameters<ArMeasure['subscribe']>[0]>();
let frameTimer: ReturnType<typeof setInterval> | undefined;
let sessionIndex = 0;
let cameraTarget = CARTON_CENTER;
let viewAspect = 1;

/** A hand-held camera that sways a little. */
function getCamera(frameIndex: number) {
  const position = new Vector3(0.08 * Math.sin(frameIndex / 12), 1.1, 1.25);
  return { position, matrix: createViewProjectionMatrix(position, cameraTarget, viewAspect) };
}

let camera = getCamera(0);

function createFrame(scene: Outcomes['arScene'], frameIndex: number): ArFrame {
  const viewProjectionMatrix = camera.matrix;
  if (frameIndex < INITIALIZING_FRAME_COUNT) {
    return { trackingState: 'initializing', viewProjectionMatrix };
  }
  if (scene === 'tracking-lost') return { trackingState: 'lost', viewProjectionMatrix };
  const pointCount = scene === 'box' ? POINT_COUNTS.many : POINT_COUNTS.few;
  return {
    trackingState: 'tracking',
    viewProjectionMatrix,
    floorY: scene === 'no-floor' ? undefined : CARTON.bottomCenter.y,
    pointCoordinates:
      frameIndex % FRAMES_PER_CLOUD === 0
        ? samplePointCoordinates(CARTON, camera.position, pointCount, Math.random)
        : undefined,
  };
}

const subscribeToCamera = (onChange: () => void) =>
  standInArMeasure.subscribe({ onFrame: onChange, onFailure: onChange });

function CameraView() {
  return (
    <StandInArScene
      camera={useSyncExternalStore(subscribeToCamera, () => camera)}
      onAspectChange={(aspect) => (viewAspect = aspect)}
      onAim={(target) => (cameraTarget = target)}
    />
  );
}

/** Emits noisy points of a drawn carton, so that the app's own code measures it. */
export const standInArMeasure: ArMeasure = {
  provider: 'arcore',
  isSupported: async () => (await readOutcomes()).arSupport === 'supported',
  async start() {
    const startedSessionIndex = ++sessionIndex;
    const { arScene } = await readOutcomes();
    if (arScene === 'failed') throw new Error('the dev panel chose arScene=failed');
    if (startedSessionIndex !== sessionIndex) return;
    cameraTarget = CARTON_CENTER;
    let frameIndex = 0;
    frameTimer = setInterval(() => {
      camera = getCamera(++frameIndex);
      const frame = createFrame(arScene, frameIndex);
      listeners.forEach((listener) => listener.onFrame(frame));
    }, FRAME_INTERVAL_MS);
  },
  async stop() {
    sessionIndex++;
    clearInterval(frameTimer);
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  CameraView,
};
