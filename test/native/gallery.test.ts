import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { gallery } from '../../src/platform/native/gallery';
import { PermissionDeniedError } from '../../src/platform/PermissionDeniedError';
import { mockAndroid } from './support/mockPlatform';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

const IMAGE_URI = 'file:///temporary/image.png';

function mockAndroidPrompt(status: string) {
  const requestMultiple: jest.SpyInstance = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  return requestMultiple.mockImplementation(async (permissions: string[]) =>
    Object.fromEntries(permissions.map(permission => [permission, status])),
  );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('pickImage', () => {
  test("resolves to the chosen photo's URI", async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: IMAGE_URI }] });
    expect(await gallery.pickImage()).toBe(IMAGE_URI);
  });

  test('resolves to null on cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await gallery.pickImage()).toBeNull();
  });

  test('rejects when the picker resolves with an error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });
    await expect(gallery.pickImage()).rejects.toThrow('others');
  });
});

describe('saveImage', () => {
  test('saves with add-only access on iOS', async () => {
    jest.mocked(iosRequestAddOnlyGalleryPermission).mockResolvedValue('granted');
    await gallery.saveImage(IMAGE_URI);
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(IMAGE_URI, { type: 'photo' });
  });

  test('rejects with PermissionDeniedError when iOS blocks access', async () => {
    jest.mocked(iosRequestAddOnlyGalleryPermission).mockResolvedValue('blocked');
    await expect(gallery.saveImage(IMAGE_URI)).rejects.toThrow(PermissionDeniedError);
  });

  test('needs no permission on Android 10', async () => {
    mockAndroid(29);
    mockAndroidPrompt('denied');
    await gallery.saveImage(IMAGE_URI);
    expect(CameraRoll.saveAsset).toHaveBeenCalled();
  });

  test('saves once Android 9 grants storage access', async () => {
    mockAndroid(28);
    mockAndroidPrompt('granted');
    await gallery.saveImage(IMAGE_URI);
    expect(CameraRoll.saveAsset).toHaveBeenCalled();
  });

  test('rejects with PermissionDeniedError when Android 9 denies storage access', async () => {
    mockAndroid(28);
    mockAndroidPrompt('never_ask_again');
    await expect(gallery.saveImage(IMAGE_URI)).rejects.toThrow(PermissionDeniedError);
  });
});
