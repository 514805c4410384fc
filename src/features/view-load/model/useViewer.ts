import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createAnimatedStore } from './animatedStore';
import {
  advanceTransition,
  createCameraControl,
  frameVehicle,
  getPresetAngles,
  isInTransition,
  type PresetView,
} from './cameraControl';
import { pickUnit } from './picking';
import {
  advancePlayback,
  createPlayback,
  getRestingUnits,
  isMoving,
  pausePlayback,
  settlePlayback,
} from './playback';
import { createTimeline, type PlaybackMode } from './timeline';
import type { Load } from '../../../entities/plan';
import { createRay, type ScreenPoint } from '../../../entities/plan/scene/camera';

export type Viewer = ReturnType<typeof useViewer>;

/** The state of the viewer for one load, which must not change. Playback pauses while inactive. */
export function useViewer(load: Load, isActive: boolean) {
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [timeline, setTimeline] = useState(() => createTimeline(load, 'loading', null));
  const [selectedUnitIndex, setSelectedUnitIndex] = useState<number | null>(null);
  const [playbackStore] = useState(() =>
    createAnimatedStore(createPlayback(timeline), {
      isAnimating: isMoving,
      advance: advancePlayback,
    }),
  );
  const [cameraStore] = useState(() =>
    createAnimatedStore(createCameraControl(load.vehicle, window), {
      isAnimating: isInTransition,
      advance: advanceTransition,
    }),
  );

  useEffect(() => {
    if (!isActive) playbackStore.update(pausePlayback);
  }, [isActive, playbackStore]);

  function changeTimeline(mode: PlaybackMode, stop: number | null) {
    const nextTimeline = createTimeline(load, mode, stop);
    setTimeline(nextTimeline);
    setSelectedUnitIndex(null);
    playbackStore.update(({ speed }) => createPlayback(nextTimeline, speed));
  }

  /** Turns X-ray on for the unit at `screenPoint`, or turns it off. */
  function toggleXRay(screenPoint: ScreenPoint) {
    if (selectedUnitIndex !== null) return setSelectedUnitIndex(null);
    const { pose, viewport } = cameraStore.getState();
    const ray = createRay(pose, viewport, screenPoint);
    const unitIndex = pickUnit(load.units, getRestingUnits(playbackStore.getState()), ray);
    if (unitIndex !== null) playbackStore.update(settlePlayback);
    setSelectedUnitIndex(unitIndex);
  }

  /** Without a `view`, the vehicle is fitted to the screen from the current direction. */
  function showView(view?: PresetView) {
    cameraStore.update((control) => {
      const angles = view ? getPresetAngles(view, control.viewport) : control.pose;
      return frameVehicle(control, angles, !isMotionReduced);
    });
  }

  return {
    load,
    timeline,
    playbackStore,
    cameraStore,
    selectedUnitIndex,
    isMotionReduced,
    setMode: (mode: PlaybackMode) => changeTimeline(mode, timeline.stop),
    isolateStop: (stop: number | null) => changeTimeline(timeline.mode, stop),
    clearSelection: () => setSelectedUnitIndex(null),
    toggleXRay,
    showView,
  };
}
