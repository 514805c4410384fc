import type { ComponentType, Ref } from 'react';

/** `undetermined` means that the system can still ask the user. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface PhotoViewHandle {
  /** Returns the URI of a temporary file, which the caller deletes with `deletePhoto`. */
  takePhoto(): Promise<string>;
}

export type PhotoViewProps = {
  ref: Ref<PhotoViewHandle>;
  isTorchOn: boolean;
  /** A photo can be taken from now on. */
  onReady: () => void;
  onFailure: () => void;
};

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The camera's preview, which fills its parent. */
  PhotoView: ComponentType<PhotoViewProps>;
  deletePhoto(uri: string): Promise<void>;
}
