import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/server/chromium';
import {
  API_URL,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_LOG_PATH,
  SERVER_PORT,
} from './e2e/support/environment';

const viteArguments = `dev/ --outDir "${OUTPUT_DIRECTORY}/preview" --logLevel error`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 25_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  // The servers start in order: the preview's build creates the directory of SERVER_LOG_PATH.
  webServer: [
    {
      name: 'preview',
      command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments}`,
      url: PREVIEW_URL,
      env: { PREVIEW_PORT: String(PREVIEW_PORT), PREVIEW_API_URL: API_URL },
      timeout: 180_000,
    },
    {
      name: 'server',
      command: `npm run dev --prefix server > "${SERVER_LOG_PATH}"`,
      url: `${API_URL}/health`,
      env: {
        HOST: '127.0.0.1',
        PORT: String(SERVER_PORT),
        DATA_DIRECTORY: `${OUTPUT_DIRECTORY}/data`,
        WORKER_COUNT: '1',
        TRUST_PROXY: 'loopback',
      },
      timeout: 180_000,
    },
  ],
});
