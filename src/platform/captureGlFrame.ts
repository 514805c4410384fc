import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';

import type { CaptureGlFrame } from '../shared/services/services';

const JPEG_QUALITY = 0.85;

export const captureGlFrame: CaptureGlFrame = async (gl, drawFrame) => {
  // iOS reads the frame that was presented, and Android the one drawn since, so it is drawn twice.
  drawFrame();
  gl.endFrameEXP();
  gl.flushEXP();
  drawFrame();
  gl.flushEXP();
  const { localUri } = await GLView.takeSnapshotAsync(gl, {
    format: 'jpeg',
    compress: JPEG_QUALITY,
  });
  const file = new File(localUri);
  const base64 = await file.base64();
  file.delete();
  return `data:image/jpeg;base64,${base64}`;
};
