import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { readOutcomes, writeOutcomes } from './outcomeStorage';
import {
  FONT_SIZE,
  PAGE_LINES,
  PAGE_MARGIN,
  PAGE_SIZE,
  ROW_HEIGHT,
  TABLE,
  TABLE_TOP,
} from './standInPage';
import type { Camera, PhotoViewProps } from '../../src/shared/services/camera';

const COLORS = { desk: '#4A4038', paper: '#E4E1DA', litPaper: '#FFFDF7', ink: '#23262B' };
const DESK_MARGIN = 45;

function PhotoView({ ref, isTorchOn, onReady }: PhotoViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'stand-in-photo' }));
  useEffect(onReady, [onReady]);
  const { width, height } = PAGE_SIZE;
  const viewBox = [-DESK_MARGIN, -DESK_MARGIN, width + 2 * DESK_MARGIN, height + 2 * DESK_MARGIN];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: COLORS.desk }]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
        <G transform={`rotate(-1.5 ${width / 2} ${height / 2})`} fill={COLORS.ink}>
          <Rect width={width} height={height} fill={isTorchOn ? COLORS.litPaper : COLORS.paper} />
          {TABLE.map((_row, index) => (
            <Rect
              key={index}
              x={PAGE_MARGIN}
              y={TABLE_TOP + index * ROW_HEIGHT + (ROW_HEIGHT + FONT_SIZE) / 2}
              width={width - 2 * PAGE_MARGIN}
              height={index === 0 ? 1.2 : 0.3}
            />
          ))}
          {PAGE_LINES.flatMap(({ words }) => words).map(({ text, box }, index) => (
            <Text
              key={index}
              x={box.left}
              y={box.top + box.height}
              fontFamily="monospace"
              fontSize={FONT_SIZE}
            >
              {text}
            </Text>
          ))}
        </G>
      </Svg>
    </View>
  );
}

async function grantPermission() {
  await writeOutcomes({ ...(await readOutcomes()), cameraPermission: 'granted' });
  return 'granted' as const;
}

/** Shows a drawn packing list. The user allows the camera when asked, or in the settings. */
export const standInCamera: Camera = {
  getPermission: async () => (await readOutcomes()).cameraPermission,
  requestPermission: grantPermission,
  openSettings: async () => void (await grantPermission()),
  PhotoView,
  deletePhoto: async () => undefined,
};
