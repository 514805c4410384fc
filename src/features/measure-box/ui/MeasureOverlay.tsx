import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import type { Vector3 } from 'three';

import { BoxOutline } from './BoxOutline';
import { useServices } from '../../../shared/services/ServicesContext';
import { useColors } from '../../../shared/theme';
import { getBoxCorners } from '../model/box';
import type { MeasureStep } from '../model/measurement';
import { formatSvgPoints, projectPoints, type ViewPoint } from '../model/projection';

const CROSSHAIR_RADIUS = 18;

function Crosshair({ x, y }: ViewPoint) {
  const colors = useColors();
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={CROSSHAIR_RADIUS}
        fill="none"
        stroke={colors.shadow}
        strokeWidth={4}
      />
      <Circle cx={x} cy={y} r={CROSSHAIR_RADIUS} fill="none" stroke={colors.text} strokeWidth={2} />
      <Circle cx={x} cy={y} r={2.5} fill={colors.text} stroke={colors.shadow} />
    </G>
  );
}

function MarkedCorners({ points, nextPoint }: { points: ViewPoint[]; nextPoint?: ViewPoint }) {
  const colors = useColors();
  const lineProps = { fill: 'none', stroke: colors.accentFill, strokeWidth: 3 };
  return (
    <G>
      <Polyline points={formatSvgPoints(points)} {...lineProps} />
      {nextPoint && (
        <Polyline
          points={formatSvgPoints([...points.slice(-1), nextPoint])}
          strokeDasharray="6 6"
          {...lineProps}
        />
      )}
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={6} {...lineProps} fill={colors.text} />
      ))}
    </G>
  );
}

/** The camera's projection, or null while it is not tracked. */
function useViewProjectionMatrix(): number[] | null {
  const { arMeasure } = useServices();
  const [matrix, setMatrix] = useState<number[] | null>(null);
  useEffect(
    () =>
      arMeasure.subscribe({
        onFrame: (frame) =>
          setMatrix(frame.trackingState === 'tracking' ? frame.viewProjectionMatrix : null),
        onFailure: () => setMatrix(null),
      }),
    [arMeasure],
  );
  return matrix;
}

/** Draws over the camera image. It is the only component that renders on every frame. */
export function MeasureOverlay({ step, corners }: { step: MeasureStep; corners: Vector3[] }) {
  const matrix = useViewProjectionMatrix();
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const center = { x: viewSize.width / 2, y: viewSize.height / 2 };
  const project = (points: Vector3[]) => matrix && projectPoints(points, matrix, viewSize);
  const boxPoints = step.box && project(getBoxCorners(step.box));
  const markedPoints = corners.length > 0 && !step.box && project(corners);

  return (
    <View
      aria-hidden
      style={styles.overlay}
      onLayout={(event) => setViewSize(event.nativeEvent.layout)}
    >
      <Svg width="100%" height="100%">
        {boxPoints && step.size && (
          <BoxOutline corners={boxPoints} size={step.size} isMeasured={step.name === 'measured'} />
        )}
        {markedPoints && <MarkedCorners points={markedPoints} nextPoint={step.corner && center} />}
        {step.name !== 'measured' && <Crosshair {...center} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
