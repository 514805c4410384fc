import { useEffect, useImperativeHandle } from 'react';

import type { Camera, PhotoViewProps } from '../../src/shared/services/camera';

function PhotoView({ ref, onReady }: PhotoViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/photo.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

/** A camera that the user has allowed. */
export function createFakeCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: async () => undefined,
    PhotoView,
    deletePhoto: async () => undefined,
    ...overrides,
  };
}
