import { TurboModuleRegistry, type TurboModule } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 4000;

// babel.config.js validates and inlines this value in a release bundle.
declare const process: { env: { API_BASE_URL: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const match = /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(sourceCode.getConstants().scriptURL);
  // A debug build on an iPhone runs its embedded bundle when Metro is unreachable.
  return match?.[1] ?? 'localhost';
}

/** Returns the server's URL, without a trailing slash. */
export function getApiBaseUrl(): string {
  return __DEV__
    ? `http://${getMetroHost()}:${DEVELOPMENT_SERVER_PORT}`
    : process.env.API_BASE_URL.replace(/\/+$/, '');
}
