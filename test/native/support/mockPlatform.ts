import { Platform } from 'react-native';

/** Jest's preset runs as iOS. `jest.restoreAllMocks` undoes this. */
export function mockAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
