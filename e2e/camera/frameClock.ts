import type { Page } from '@playwright/test';

/**
 * Makes `Date.now` advance by 125 ms for each tracked frame, and at no other time. The app then
 * measures 8 frames a second, where a busy machine would give it too few to run a check.
 */
export async function installFrameClock(page: Page): Promise<void> {
  await page.evaluate(() => {
    let time = Date.now();
    Date.now = () => time;
    new PerformanceObserver(list => {
      for (const entry of list.getEntries() as PerformanceResourceTiming[]) {
        if (entry.name.endsWith('/track') && entry.responseStatus === 200) {
          time += 125;
        }
      }
    }).observe({ type: 'resource' });
  });
}
