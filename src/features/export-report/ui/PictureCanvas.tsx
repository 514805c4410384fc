import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PICTURE_SIZE_PX } from '../model/pictures';

type Props = { onContextCreate: (gl: ExpoWebGLRenderingContext) => void };

/**
 * The surface for the report's pictures, of the same pixel size on every device. Render it beneath
 * an opaque screen: Android creates no surface for a view that is transparent or off screen.
 */
export function PictureCanvas({ onContextCreate }: Props) {
  const width = Math.round(PICTURE_SIZE_PX.width / PixelRatio.get());
  const height = Math.round(PICTURE_SIZE_PX.height / PixelRatio.get());
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <GLView style={{ width, height }} onContextCreate={onContextCreate} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
