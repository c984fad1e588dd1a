import type { Page, Route } from '@playwright/test';

/** Withholds the responses for an API path prefix until the returned function is called. */
export async function deferResponses(page: Page, path: string): Promise<() => void> {
  let releaseResponses!: () => void;
  const released = new Promise<void>(resolveRelease => (releaseResponses = resolveRelease));
  await page.route(`**/api${path}*`, route => released.then(() => route.fallback()));
  return releaseResponses;
}

/** Answers the next request for an API path prefix with status 500. */
export async function failNextResponse(page: Page, path: string): Promise<void> {
  const sendError = (route: Route) =>
    route.fulfill({ status: 500, json: { errorCode: 'INTERNAL_ERROR' } });
  await page.route(`**/api${path}*`, sendError, { times: 1 });
}

/** Withholds new timers of a second or more, such as a toast's, until the result is called. */
export async function deferLongTimers(page: Page): Promise<() => Promise<void>> {
  const deferredHandlers = await page.evaluateHandle(() => {
    const handlers: (() => void)[] = [];
    const setTimer = window.setTimeout;
    const setTimeout = (handler: () => void, delayMs = 0) =>
      delayMs < 1000 ? setTimer(handler, delayMs) : void handlers.push(handler);
    Object.assign(window, { setTimeout });
    return handlers;
  });
  return () => deferredHandlers.evaluate(handlers => handlers.forEach(handler => handler()));
}
