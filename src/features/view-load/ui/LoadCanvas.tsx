import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';

import type { LoadScene } from '../../../entities/plan/scene/loadScene';
import { getSceneState } from '../model/playback';
import type { Viewer } from '../model/useViewer';

/** A frame callback with a positive priority replaces the canvas's own rendering. */
const MANUAL_RENDER_PRIORITY = 1;

type Props = { scene: LoadScene; viewer: Viewer };

function SceneRenderer({ scene, viewer }: Props) {
  const { playbackStore, cameraStore, selectedUnitIndex, isMotionReduced } = viewer;
  const invalidate = useThree((state) => state.invalidate);

  useEffect(() => playbackStore.subscribe(() => invalidate()), [playbackStore, invalidate]);
  useEffect(() => cameraStore.subscribe(() => invalidate()), [cameraStore, invalidate]);
  useEffect(() => invalidate(), [selectedUnitIndex, invalidate]);
  useEffect(() => scene.dispose, [scene]);

  // The scene outlives a canvas, so it is drawn directly and never joins a canvas's own tree.
  useFrame(({ gl }) => {
    const { pose, viewport } = cameraStore.getState();
    const state = getSceneState(playbackStore.getState(), { selectedUnitIndex, isMotionReduced });
    scene.update(state, { pose, viewport, pixelRatio: PixelRatio.get() });
    gl.render(scene.root, scene.camera);
  }, MANUAL_RENDER_PRIORITY);

  return null;
}

/** Draws a frame only after the playback, the camera or the selection has changed. */
export function LoadCanvas({ scene, viewer }: Props) {
  const [contextCount, setContextCount] = useState(0);
  // A canvas reports a second context after losing its first. It is then replaced as a whole,
  // because releasing the first renderer can also invalidate the restored context.
  const canvasKey = Math.floor(contextCount / 2);
  return (
    <Canvas
      key={canvasKey}
      flat
      frameloop="demand"
      pointerEvents="none"
      onCreated={() => setContextCount((count) => count + 1)}
    >
      <SceneRenderer scene={scene} viewer={viewer} />
    </Canvas>
  );
}
