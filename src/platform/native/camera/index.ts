import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraAdapter } from '../../types';
import { CameraPreview } from './CameraPreview';

export const camera: CameraAdapter = {
  hasPermission: () => Promise.resolve(VisionCamera.cameraPermissionStatus === 'authorized'),
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSystemSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
