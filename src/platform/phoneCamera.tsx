import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, PhotoViewProps } from '../shared/services/camera';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function PhotoView({ ref, isTorchOn, onReady, onFailure }: PhotoViewProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called without a mounted CameraView');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const phoneCamera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(convertPermission),
  openSettings,
  PhotoView,
  deletePhoto: async (uri) => new File(uri).delete(),
};
