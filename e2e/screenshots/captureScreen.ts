import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { LARGE_TEXT_CSS } from './largeText';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../artifacts/screenshots');
const ANIMATION_SETTLE_MS = 350;
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Runs in the page. Scrolls the frontmost scroll view to its end, if that reveals any content. */
function scrollToEnd() {
  const minHiddenHeight = 24;
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const element = [...root.querySelectorAll('div')].findLast(
    candidate =>
      candidate.scrollHeight - candidate.clientHeight - candidate.scrollTop > minHiddenHeight &&
      getComputedStyle(candidate).overflowY === 'auto' &&
      !candidate.closest('[aria-hidden=true]'),
  );
  if (!element) {
    return null;
  }
  const top = element.scrollTop;
  element.scrollTop = element.scrollHeight;
  return () => void (element.scrollTop = top);
}

async function saveScreenshots(page: Page, variant: string, name: string) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, variant, `${name}.png`) });

  const restoreScroll = await page.evaluateHandle(scrollToEnd);
  if (await restoreScroll.evaluate(restore => restore !== null)) {
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, variant, `${name}.end.png`) });
    await restoreScroll.evaluate(restore => restore?.());
  }
}

/**
 * Saves the current state at both phone sizes, and with large text on the small phone. Content that
 * overflows is also saved scrolled to its end, as `<name>.end.png`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.setViewportSize(SMALL_PHONE);
  await saveScreenshots(page, '360x640', name);
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveScreenshots(page, 'large-text', name);
  await largeTextStyle.evaluate(element => element.remove());
  await page.setViewportSize(LARGE_PHONE);
  await saveScreenshots(page, '430x932', name);
}

/** Waits for `text`, so that the pictures cannot show the previous state. */
export async function captureScreenWithText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}
