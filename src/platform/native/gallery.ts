import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PermissionDeniedError } from '../PermissionDeniedError';
import type { GalleryAdapter } from '../types';

/** From Android 10, adding an image to the media store needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return (await iosRequestAddOnlyGalleryPermission()) === 'granted';
  if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;

  // saveAsset reads the new media store row back, so it needs both permissions. They share a prompt.
  const statuses = await PermissionsAndroid.requestMultiple([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
  return Object.values(statuses).every(status => status === 'granted');
}

export const gallery: GalleryAdapter = {
  /** The system picker needs no permission on either platform. */
  async pickImage() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
    return assets?.[0]?.uri ?? null;
  },

  async saveImage(uri) {
    if (!(await requestSavePermission())) {
      throw new PermissionDeniedError('Permission to add to the photo library was denied.');
    }
    await CameraRoll.saveAsset(uri, { type: 'photo' });
  },
};
