import { transformFileSync } from '@babel/core';
import { TurboModuleRegistry } from 'react-native';
import { getApiBaseUrl } from '../../src/config/apiBaseUrl';
import { resolveProjectPath } from './support/projectFiles';

function setApiBaseUrl(apiBaseUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, API_BASE_URL: apiBaseUrl });
}

function compileForRelease() {
  const sourcePath = resolveProjectPath('src/config/apiBaseUrl.ts');
  return transformFileSync(sourcePath, { envName: 'production' })?.code;
}

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  test.each([
    ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:4000'],
    ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:4000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:4000'],
    ['file:///Likeness.app/main.jsbundle', 'http://localhost:4000'],
  ])('the bundle at %s calls %s', (scriptURL, expected) => {
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockReturnValue({ getConstants: () => ({ scriptURL }) });
    expect(getApiBaseUrl()).toBe(expected);
  });
});

describe('in a release build', () => {
  test('the URL has no trailing slash', () => {
    jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
    setApiBaseUrl('https://example.com/likeness/');
    expect(getApiBaseUrl()).toBe('https://example.com/likeness');
  });

  test('Babel inlines API_BASE_URL', () => {
    setApiBaseUrl('https://likeness.example.com');
    expect(compileForRelease()).toContain('"https://likeness.example.com"');
  });

  test.each([undefined, '', 'example.com', 'http://example.com', 'https://example.com?a=1'])(
    'compilation fails when API_BASE_URL is %p',
    apiBaseUrl => {
      setApiBaseUrl(apiBaseUrl);
      expect(compileForRelease).toThrow('needs API_BASE_URL to be an HTTPS URL');
    },
  );
});
