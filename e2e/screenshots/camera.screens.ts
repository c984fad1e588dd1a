import type { Page, Route } from '@playwright/test';
import { createDrawnPortrait } from '../../server/test/fixtures/drawnPortraits';
import { createEyeFrame } from '../../server/test/fixtures/wink';
import type { TrackedFace, TrackedFrame } from '../../src/services/tracking/types';
import { installFrameClock } from '../camera/frameClock';
import { expect, getButton, setOnline, test as baseTest } from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { deferLongTimers, deferResponses, failNextResponse } from './stubs';

const TURN_PROMPT = /^Turn your head/;
const EMPTY_PAGE = { items: [], nextCursor: null };
const FRONTAL_FACE: TrackedFace = {
  box: { x: 130, y: 180, w: 220, h: 280 },
  earLeft: 0.3,
  earRight: 0.3,
  noseOffsetRatio: 0,
  meanLuminance: 128,
};

const test = baseTest.extend<{ cameraPage: Page }>({
  async cameraPage({ launchAppWithCamera }, use) {
    const page = await launchAppWithCamera([await createDrawnPortrait(0)]);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await use(page);
  },
});

function dropFrame(route: Route): Promise<void> {
  return route.abort();
}

/** Answers every frame with the same measurements, so that a state lasts. */
async function setTrackedFace(page: Page, face: Partial<TrackedFace> | null) {
  const json: TrackedFrame = {
    imageSize: { width: 480, height: 640 },
    face: face && { ...FRONTAL_FACE, ...face },
  };
  await page.route('**/api/track', route => route.fulfill({ json }));
}

/** Drops the frames during the screenshots, which stops the frame clock and so every timeout. */
async function capturePrompt(page: Page, prompt: string | RegExp, name: string) {
  await expect(page.getByText(prompt, { exact: true })).toBeVisible({ timeout: 60_000 });
  await page.route('**/api/track', dropFrame);
  await captureScreen(page, name);
  await page.unroute('**/api/track', dropFrame);
}

/** A positive `noseOffset` turns in the prompted direction. */
async function turnHead(page: Page, noseOffset: number) {
  const isLeft = (await page.getByText(TURN_PROMPT).innerText()).endsWith('left');
  await setTrackedFace(page, { noseOffsetRatio: isLeft ? noseOffset : -noseOffset });
}

test('Camera states', async ({ cameraPage: page }) => {
  for (const name of ['Verify', 'Add first photo', 'Camera']) {
    await getButton(page, name).click();
  }
  await capturePrompt(page, 'Fit one face inside the oval.', 'camera-one-face');

  for (const name of ['Close', 'Back', 'Recognize', 'Add photo', 'Camera']) {
    await getButton(page, name).click();
  }
  await capturePrompt(page, /^Keep every face/, 'camera-group');
});

test('states with no camera', async ({ page, launchApp }) => {
  await launchApp();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await getButton(page, 'Liveness').click();
  await capturePrompt(page, 'Starting the camera', 'camera-starting');
  await getButton(page, 'Close').click();

  const rejectCamera = (errorName: string) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', errorName));
  };
  await page.evaluate(rejectCamera, 'NotReadableError');
  await getButton(page, 'Wink').click();
  await capturePrompt(page, 'Camera unavailable', 'camera-unavailable');

  await page.evaluate(rejectCamera, 'NotAllowedError');
  for (const name of ['Close', 'Analyze', 'Add photo', 'Camera']) {
    await getButton(page, name).click();
  }
  await capturePrompt(page, 'Camera access is off', 'camera-denied');

  for (const name of ['Close', 'Back', 'Liveness']) {
    await getButton(page, name).click();
  }
  await capturePrompt(page, 'Camera access is off', 'liveness-denied');
});

test('Wink hints', async ({ cameraPage: page }) => {
  await installFrameClock(page);
  await setTrackedFace(page, null);
  await getButton(page, 'Wink').click();
  await capturePrompt(page, 'No face in view', 'wink-no-face');
  await setTrackedFace(page, { box: { x: 200, y: 280, w: 60, h: 75 } });
  await capturePrompt(page, 'Move closer', 'wink-too-far');
  await setTrackedFace(page, { earLeft: 0.23, earRight: 0.31 });
  await capturePrompt(page, 'Wink with one eye', 'wink-tracking');
  await capturePrompt(page, 'Keep the other eye wide open', 'wink-overdue');
});

test('Wink with a poor connection', async ({ cameraPage: page }) => {
  await page.route('**/api/track', dropFrame);
  await getButton(page, 'Wink').click();
  await capturePrompt(page, 'Slow connection', 'wink-slow');
  await setOnline(page, false);
  await capturePrompt(page, 'Waiting for a connection', 'wink-offline');
});

test('Wink outcomes', async ({ cameraPage: page, account }) => {
  await installFrameClock(page);
  await setTrackedFace(page, { earLeft: 0.12, earRight: 0.31 });
  await failNextResponse(page, '/wink');
  const releaseResponses = await deferResponses(page, '/wink');
  await getButton(page, 'Wink').click();
  await capturePrompt(page, 'Checking the wink', 'wink-checking');
  releaseResponses();
  await capturePrompt(page, 'Something went wrong', 'wink-error');

  await getButton(page, 'Retry').click();
  await capturePrompt(page, 'Not confirmed', 'wink-not-confirmed');

  const confirmedWink = await account.runCheck('wink', await createEyeFrame(['left']));
  await page.route('**/api/wink', route => route.fulfill({ json: confirmedWink }));
  await page.route('**/api/operations?*', route => route.fulfill({ json: EMPTY_PAGE }));
  const releaseTimers = await deferLongTimers(page);
  await getButton(page, 'Try again').click();
  await capturePrompt(page, 'Confirmed', 'wink-confirmed');

  // With an empty history and its cache entry expired, the Result has nothing to show at first.
  await failNextResponse(page, '/operations/');
  const releaseResult = await deferResponses(page, '/operations/');
  await releaseTimers();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'result-loading');
  releaseResult();
  await captureScreenWithText(page, 'Retry', 'result-error');
});

test('Liveness states', async ({ cameraPage: page }) => {
  await installFrameClock(page);
  await page.route('**/api/track', dropFrame);
  await getButton(page, 'Liveness').click();
  await capturePrompt(page, 'Hold still', 'liveness-hold-still');
  await setTrackedFace(page, { meanLuminance: 15 });
  await capturePrompt(page, 'Find more light', 'liveness-too-dark');
  await setTrackedFace(page, { noseOffsetRatio: 0.3 });
  await capturePrompt(page, 'Face the camera', 'liveness-not-frontal');

  await setTrackedFace(page, {});
  await turnHead(page, 0.3);
  await capturePrompt(page, 'Look straight ahead', 'liveness-centre');
  await setTrackedFace(page, {});
  await capturePrompt(page, TURN_PROMPT, 'liveness-turn');
  await turnHead(page, 0.12);
  await capturePrompt(page, 'A little further', 'liveness-incomplete-turn');
  await turnHead(page, -0.3);
  await capturePrompt(page, 'That was the other way', 'liveness-wrong-turn');

  await failNextResponse(page, '/liveness');
  const releaseResponses = await deferResponses(page, '/liveness');
  await setTrackedFace(page, {});
  await turnHead(page, -0.3);
  await capturePrompt(page, 'Checking liveness', 'liveness-checking');
  releaseResponses();
  await capturePrompt(page, 'Something went wrong', 'liveness-error');
});

test('Liveness on the back camera', async ({ cameraPage: page }) => {
  await installFrameClock(page);
  await setTrackedFace(page, null);
  await getButton(page, 'Liveness').click();
  await getButton(page, 'Switch to back camera').click();
  await setTrackedFace(page, {});
  await capturePrompt(page, /their (left|right)$/, 'liveness-back-camera');
  await setOnline(page, false);
  await setOnline(page, true);
  await capturePrompt(page, 'Check stopped', 'liveness-stopped');
});
