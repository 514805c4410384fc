import type { ArFrame, ArMeasure } from '../../modules/ar-measure/src/types';

/** A session that reports only the frames passed to `emitFrame`. */
export function createFakeArMeasure(overrides: Partial<ArMeasure> = {}) {
  const listeners = new Set<Parameters<ArMeasure['subscribe']>[0]>();
  const arMeasure: ArMeasure = {
    provider: 'arkit',
    isSupported: async () => true,
    start: async () => undefined,
    stop: async () => undefined,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    CameraView: () => null,
    ...overrides,
  };
  return {
    ...arMeasure,
    emitFrame: (frame: ArFrame) => listeners.forEach((listener) => listener.onFrame(frame)),
  };
}
