import { resolve } from 'node:path';
import type { Page, Route } from '@playwright/test';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../artifacts/screenshots');
const ANIMATION_SETTLE_MS = 350;
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Approximates a phone's 200% text size, which a browser does not apply to pixel sizes. */
const LARGE_TEXT_CSS = `[style*="Inter"]:not([role=tablist] *, [role=img] *, [style*="Inter"] *), input { zoom: 2 }`;

/** Saves the current state at both phone sizes, and with large text on the small phone. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  async function saveScreenshot(variant: string) {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, variant, `${name}.png`) });
  }

  await page.setViewportSize(SMALL_PHONE);
  await saveScreenshot('360x640');
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveScreenshot('large-text');
  await largeTextStyle.evaluate(element => element.remove());
  await page.setViewportSize(LARGE_PHONE);
  await saveScreenshot('430x932');
}

/** Withholds the responses for an API path prefix until the returned function is called. */
export async function deferResponses(page: Page, path: string): Promise<() => void> {
  let releaseResponses!: () => void;
  const released = new Promise<void>(resolveRelease => (releaseResponses = resolveRelease));
  await page.route(`**/api${path}*`, route => released.then(() => route.fallback()));
  return releaseResponses;
}

/** Answers the next request for an API path prefix with an error. */
export async function failNextResponse(
  page: Page,
  path: string,
  status = 500,
  errorCode = 'INTERNAL_ERROR',
): Promise<void> {
  const sendError = (route: Route) =>
    route.fulfill({ status, headers: { 'Retry-After': '840' }, json: { errorCode } });
  await page.route(`**/api${path}*`, sendError, { times: 1 });
}
