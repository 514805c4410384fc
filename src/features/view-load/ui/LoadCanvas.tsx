import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';

import type { LoadScene } from '../../../entities/plan/scene/loadScene';
import { getSceneState } from '../model/playback';
import type { Viewer } from '../model/useViewer';

type Props = { scene: LoadScene; viewer: Viewer };

function SceneContent({ scene, viewer }: Props) {
  const { playbackStore, cameraStore, selectedUnitIndex, isMotionReduced } = viewer;
  const invalidate = useThree((state) => state.invalidate);

  useEffect(() => playbackStore.subscribe(() => invalidate()), [playbackStore, invalidate]);
  useEffect(() => cameraStore.subscribe(() => invalidate()), [cameraStore, invalidate]);
  useEffect(() => invalidate(), [selectedUnitIndex, invalidate]);
  useEffect(() => scene.dispose, [scene]);

  useFrame(() => {
    const { pose, viewport } = cameraStore.getState();
    scene.update(getSceneState(playbackStore.getState(), { selectedUnitIndex, isMotionReduced }), {
      pose,
      viewport,
      pixelRatio: PixelRatio.get(),
    });
  });

  // eslint-disable-next-line react/no-unknown-property -- `primitive` is an element of three.
  return <primitive object={scene.root} />;
}

/** Draws a frame only after the playback, the camera or the selection has changed. */
export function LoadCanvas({ scene, viewer }: Props) {
  return (
    <Canvas flat frameloop="demand" camera={scene.camera} pointerEvents="none">
      <SceneContent scene={scene} viewer={viewer} />
    </Canvas>
  );
}
