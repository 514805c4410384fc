import type { CaptureGlFrame } from '../../src/shared/services/services';

export const captureCanvasFrame: CaptureGlFrame = async (gl, drawFrame) => {
  // Lets the page paint its progress, as a phone's asynchronous snapshot does.
  await new Promise((resolve) => setTimeout(resolve));
  drawFrame();
  return (gl.canvas as HTMLCanvasElement).toDataURL('image/jpeg');
};
