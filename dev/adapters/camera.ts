import type { CameraAdapter } from '../../src/platform/types';
import { CameraPreview, stopStream } from './CameraPreview';

export const camera: CameraAdapter = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'granted';
  },

  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      return true;
    } catch (error) {
      // CameraPreview reports every other failure, such as a missing device, through `onError`.
      return !(error instanceof DOMException && error.name === 'NotAllowedError');
    }
  },

  async openSystemSettings() {
    window.alert("Allow the camera in the browser's site settings.");
  },

  Preview: CameraPreview,
};
