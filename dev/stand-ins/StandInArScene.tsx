import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Vector3 } from 'three';

import { getBoxCorners, type Box } from '../../src/features/measure-box/model/box';
import { formatSvgPoints, projectPoints } from '../../src/features/measure-box/model/projection';
import { shadeColor, sizes } from '../../src/shared/theme';
import { listVisibleFaces } from '../../test/ar/syntheticScene';

export const CARTON: Box = {
  bottomCenter: new Vector3(0, 0, 0),
  angle: -0.6,
  length: 0.6,
  width: 0.4,
  height: 0.35,
};

const COLORS = {
  floor: '#565B63',
  joint: '#484C54',
  lane: '#B59A3C',
  shadow: 'rgba(0, 0, 0, 0.14)',
  cardboard: '#B08552',
  tape: '#E3C592',
};
const LIGHT_DIRECTION = new Vector3(-0.4, 0.85, 0.3);

type Shape = { corners: Vector3[]; color: string };

/** The top of a part of the carton's frame of reference, such as a shadow or a strip of tape. */
function createTopShape(changes: Partial<Box>, color: string): Shape {
  return { corners: getBoxCorners({ ...CARTON, ...changes }).slice(4), color };
}

function createFloorStrip(x: number, z: number, length: number, width: number, color: string) {
  const bottomCenter = new Vector3(x, 0, z);
  return createTopShape({ bottomCenter, angle: 0, length, width, height: 0 }, color);
}

const FLOOR_SHAPES = [
  ...[-2.5, -1.5, -0.5, 0.5, 1.5, 2.5].flatMap((offset) => [
    createFloorStrip(offset, -3, 0.012, 8, COLORS.joint),
    createFloorStrip(0, offset - 2.1, 6, 0.012, COLORS.joint),
  ]),
  createFloorStrip(0, -1.05, 6, 0.09, COLORS.lane),
  ...[0.04, 0.09, 0.15].map((spread) =>
    createTopShape(
      { length: CARTON.length + spread, width: CARTON.width + spread, height: 0 },
      COLORS.shadow,
    ),
  ),
];

type Props = {
  camera: { position: Vector3; matrix: number[] };
  onAspectChange: (aspect: number) => void;
  onAim: (target: Vector3) => void;
};

/** A carton on a warehouse floor. Clicking one of its corners aims the camera at it. */
export function StandInArScene({ camera, onAspectChange, onAim }: Props) {
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const project = (points: Vector3[]) => projectPoints(points, camera.matrix, viewSize) ?? [];
  const cartonCorners = getBoxCorners(CARTON);
  const shapes = [
    ...FLOOR_SHAPES,
    ...listVisibleFaces(CARTON, camera.position).map(({ corners, normal }) => ({
      corners,
      color: shadeColor(COLORS.cardboard, 0.35 * normal.dot(LIGHT_DIRECTION) - 0.12),
    })),
    createTopShape({ width: 0.06 }, COLORS.tape),
  ];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setViewSize(layout);
    if (layout.height > 0) onAspectChange(layout.width / layout.height);
  }

  return (
    <View aria-hidden style={styles.scene} onLayout={handleLayout}>
      <Svg width="100%" height="100%">
        {shapes.map(({ corners, color }, index) => (
          <Polygon key={index} points={formatSvgPoints(project(corners))} fill={color} />
        ))}
      </Svg>
      {project(cartonCorners).map(({ x, y }, index) => (
        <Pressable
          key={index}
          testID={`carton-corner-${index}`}
          onPress={() => onAim(cartonCorners[index])}
          style={[styles.corner, { left: x, top: y }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, backgroundColor: COLORS.floor },
  corner: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
