import { test as baseTest, expect, type Browser, type Page } from '@playwright/test';
import { signIn } from './actions';
import { launchCameraBrowser } from './camera';
import { emulateConnectivity } from './connectivity';
import { createForwardingHeaders, TestAccount } from './TestAccount';

interface Fixtures {
  safeAreaInsets: { top: number; bottom: number };
  /** Loads the app in `page`. An uncaught error in the page fails the test. */
  openApp(page: Page): Promise<void>;
  /** A new, empty account. */
  account: TestAccount;
  /** Opens the app in `page` and signs in as `account`. Arrange the account's data first. */
  launchApp(): Promise<void>;
  /** Like `launchApp`, in a new browser whose camera plays `frames`. */
  launchAppWithCamera(frames: Buffer[]): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  extraHTTPHeaders: ({}, use) => use(createForwardingHeaders()),

  account: async ({}, use) => use(await TestAccount.registerAccount()),

  async openApp({ safeAreaInsets }, use) {
    const pageErrors: Error[] = [];
    await use(async page => {
      page.on('pageerror', error => pageErrors.push(error));
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await emulateConnectivity(page);
      await page.goto('/');
    });
    expect(pageErrors).toEqual([]);
  },

  async launchApp({ page, account, openApp }, use) {
    await use(async () => {
      await openApp(page);
      await signIn(page, account);
    });
  },

  async launchAppWithCamera({ account, openApp }, use, testInfo) {
    const browsers: Browser[] = [];
    await use(async frames => {
      const videoPath = testInfo.outputPath(`camera-${browsers.length}.mjpeg`);
      const browser = await launchCameraBrowser(frames, videoPath);
      browsers.push(browser);
      const page = await browser.newPage({ permissions: ['camera'] });
      await openApp(page);
      await signIn(page, account);
      return page;
    });
    await Promise.all(browsers.map(browser => browser.close()));
  },
});
