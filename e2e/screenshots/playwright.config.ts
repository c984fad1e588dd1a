import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

const projectDirectory = resolve(import.meta.dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 300_000,
  webServer: [baseConfig.webServer!].flat().map(server => ({ ...server, cwd: projectDirectory })),
});
