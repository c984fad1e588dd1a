import { resolve } from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

/** Configures a Playwright run that uses the end-to-end servers but is not part of `npm test`. */
export function createSuiteConfig(testMatch: string): PlaywrightTestConfig {
  return defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch,
    timeout: 600_000,
    webServer: [baseConfig.webServer!]
      .flat()
      .map(server => ({ ...server, cwd: PROJECT_DIRECTORY })),
  });
}
