import type { Page } from '@playwright/test';

const API_URL_PATTERN = '**/api/**';

/** Makes `navigator.onLine` follow a flag that survives a reload. Call before the first load. */
export async function emulateConnectivity(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem('isOnline') !== 'false',
    });
  });
}

/** Airplane mode. Unlike `context.setOffline`, the app can still reload and print a PDF. */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  if (isOnline) {
    await page.unroute(API_URL_PATTERN);
  } else {
    await page.route(API_URL_PATTERN, route => route.abort('internetdisconnected'));
  }
  await page.evaluate(value => {
    sessionStorage.setItem('isOnline', String(value));
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}
