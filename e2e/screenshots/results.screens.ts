import type { Page } from '@playwright/test';
import { createEyeFrame } from '../../server/test/fixtures/wink';
import {
  addGalleryPhoto,
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  createTenFacePhoto,
  expect,
  getButton,
  openTab,
  setOnline,
  test,
} from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { deferResponses } from './stubs';

const LONG_SURNAME = 'Wolfeschlegelsteinhausenbergerdorff-Featherstone';

async function captureResult(page: Page, rowName: RegExp, name: string) {
  await getButton(page, rowName).first().click();
  await captureScreen(page, `result-${name}`);
  await getButton(page, 'Back').click();
}

test('loading, failed and empty history', async ({ page, launchApp }) => {
  await page.route('**/api/operations*', route => route.fulfill({ status: 500, json: {} }));
  const releaseResponses = await deferResponses(page, '/operations');
  await launchApp();
  await openTab(page, 'History');
  await captureScreen(page, 'history-loading');
  releaseResponses();
  await captureScreen(page, 'history-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'history-empty');
  await setOnline(page, false);
  await captureScreen(page, 'history-empty-offline');
});

test('history and each result', async ({ page, account, launchApp }) => {
  const photo = await createSubjectPhoto();
  await account.enrollPerson('Ana Test', [photo]);
  await expect(account.verifyPhotos(photo, await createNoFacePhoto())).rejects.toThrow();
  await account.verifyPhotos(photo, await createGroupPhoto());
  await account.runCheck('wink', await createEyeFrame(['left']));
  await account.runCheck('liveness', photo);
  await account.verifyPhotos(photo, await createSecondSubjectPhoto());
  await launchApp();
  await getButton(page, 'Recognize').click();
  await addGalleryPhoto(page, await createGroupPhoto());
  await getButton(page, 'Identify').click();
  await expect(page.getByRole('img', { name: 'Checked photo' })).toBeVisible();
  await captureScreen(page, 'result-recognize');
  await getButton(page, 'Delete result').click();
  await captureScreen(page, 'result-delete');

  await page.reload();
  await openTab(page, 'History');
  await captureScreen(page, 'history');
  await captureResult(page, /^Match/, 'verify');
  await captureResult(page, /^No match/, 'verify-no-match');
  await captureResult(page, /Liveness · /, 'liveness');
  await captureResult(page, /Wink · /, 'wink');
  await captureResult(page, /Failed/, 'failed');

  await getButton(page, 'Date range').click();
  await captureScreen(page, 'history-date-range');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await captureScreen(page, 'history-no-results');
  await getButton(page, 'Clear filters').click();
  await setOnline(page, false);
  await captureScreen(page, 'history-offline');
  await setOnline(page, true);
  await page.route('**/pdf', () => {});
  await getButton(page, 'Export PDF').click();
  await captureScreen(page, 'history-exporting');
});

test('ten faces and analysis overlays', async ({ page, account, launchApp }) => {
  for (const index of [0, 1, 2, 3, 4, 5, 6, 7]) {
    await account.enrollPerson(`Zoë Test ${index + 10} ${LONG_SURNAME}`, [
      await createStrangerPhoto(index),
    ]);
  }
  await account.enrollPerson('Twin Test', [await createStrangerPhoto(2)]);
  await account.runCheck('recognize', await createTenFacePhoto());
  await account.runCheck('analyze', await createTenFacePhoto());
  await account.runCheck('analyze', await createSubjectPhoto());
  await launchApp();
  await openTab(page, 'History');
  await captureResult(page, /Recognize · /, 'recognize-ten-faces');
  await captureResult(page, /more faces/, 'analyze-ten-faces');

  await getButton(page, /Analyze · /)
    .first()
    .click();
  for (const overlay of ['Photo', 'Mesh', 'Wireframe']) {
    await page.getByRole('radio', { name: overlay }).click();
    await captureScreen(page, `result-analyze-${overlay.toLowerCase()}`);
  }
});

test('an analysis whose mesh fails to load', async ({ page, account, launchApp }) => {
  const { id } = await account.runCheck('analyze', await createSubjectPhoto());
  await page.route(`**/api/operations/${id}`, route => route.fulfill({ status: 500, json: {} }));
  await launchApp();
  await getButton(page, /Analyze · /).click();
  await page.getByRole('radio', { name: 'Mesh' }).click();
  await captureScreenWithText(page, 'Couldn’t load the mesh', 'result-mesh-error');

  await page.route('**/pdf', route => route.abort());
  await getButton(page, 'Export PDF').click();
  await captureScreenWithText(page, 'Export failed', 'result-export-failed');
});

test('live, pending and missing results', async ({ page, account, launchApp }) => {
  const photo = await createSecondSubjectPhoto();
  const person = await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  const check = await account.runCheck('liveness', photo);
  const resultJson = {
    ...check.resultJson,
    verdict: 'live',
    score: 88,
    confidence: 93,
    challengePassed: true,
    subScores: { texture: 84, color: 80, frequency: 85, model: 95 },
    identity: {
      personId: person.id,
      name: person.name,
      enrolledImageRef: person.faces[0].imageRef,
      distance: 0.2,
      confidence: 75,
    },
  };
  const responses = {
    live: { json: { ...check, resultJson } },
    'photo-unavailable': { json: { ...check, inputImageRefs: ['unreachable'] } },
    'photo-removed': { json: { ...check, inputImageRefs: [] } },
    pending: { json: { ...check, status: 'pending', resultJson: {} } },
    deleted: { status: 404, json: { errorCode: 'NOT_FOUND' } },
  };
  await page.route('**/api/images/unreachable*', route => route.abort());
  await launchApp();

  for (const [name, response] of Object.entries(responses)) {
    await page.route(`**/api/operations/${check.id}`, route => route.fulfill(response));
    await openTab(page, 'History');
    await captureResult(page, /Liveness · /, name);
    await page.reload();
  }
});
