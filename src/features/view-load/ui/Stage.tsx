import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CanvasBoundary } from './CanvasBoundary';
import { LoadCanvas } from './LoadCanvas';
import type { ScreenPoint } from '../../../entities/plan/scene/camera';
import { createLoadScene } from '../../../entities/plan/scene/loadScene';
import { spacing, useColors } from '../../../shared/theme';
import { Button, Column, Text } from '../../../shared/ui';
import { orbitCamera, panCamera, resizeViewport, zoomCamera } from '../model/cameraControl';
import type { Viewer } from '../model/useViewer';

/** Points. A touch that moves further is a drag and no tap. */
const TOUCH_SLOP = 6;

function createStageGesture({ cameraStore, toggleXRay }: Viewer) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) => {
      const moveCamera = numberOfPointers === 1 ? orbitCamera : panCamera;
      cameraStore.update((control) => moveCamera(control, { x, y }));
    });
  // Touches are relative to the view on every platform, which the pinch's own focal point is not.
  const latest = { touches: [] as ScreenPoint[] };
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => (latest.touches = allTouches))
    .onChange(({ scaleChange }) => {
      if (latest.touches.length < 2) return;
      const [first, second] = latest.touches;
      const focus = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      cameraStore.update((control) => zoomCamera(control, scaleChange, focus));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccess) => isSuccess && toggleXRay({ x, y }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}

function Backlight() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
          <Stop offset="0" stopColor={colors.surfaceRaised} stopOpacity={0.75} />
          <Stop offset="1" stopColor={colors.surfaceSubtle} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function CanvasFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible gap="md" align="center" justify="center" style={styles.failure}>
      <Text color="textSecondary" align="center">
        {t('viewer.canvasFailed')}
      </Text>
      <Button size="compact" variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
    </Column>
  );
}

/**
 * The 3D view and its gestures. The system may discard a GL surface that is hidden or resized, so
 * the canvas exists only while `isActive`, and each size gets a new one.
 */
export function Stage({ viewer, isActive }: { viewer: Viewer; isActive: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [scene] = useState(() => createLoadScene(viewer.load, colors));
  const [sizeKey, setSizeKey] = useState<string | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const nextSizeKey = `${width}×${height}`;
    if (width === 0 || height === 0 || nextSizeKey === sizeKey) return;
    viewer.cameraStore.update((control) => resizeViewport(control, { width, height }));
    setSizeKey(nextSizeKey);
  }

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      <Backlight />
      <CanvasBoundary renderFallback={(retry) => <CanvasFailure onRetry={retry} />}>
        <GestureDetector gesture={createStageGesture(viewer)}>
          <View
            accessible
            role="img"
            aria-label={t('viewer.stage', { vehicle: viewer.load.vehicle.name })}
            collapsable={false}
            style={styles.stage}
          >
            {isActive && sizeKey && <LoadCanvas key={sizeKey} scene={scene} viewer={viewer} />}
          </View>
        </GestureDetector>
      </CanvasBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  failure: { padding: spacing.page },
});
