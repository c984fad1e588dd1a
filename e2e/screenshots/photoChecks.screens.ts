import { createDimBlurredPhoto } from '../../server/test/fixtures/degradedPhotos';
import {
  addGalleryPhoto,
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  setOnline,
  test,
} from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { deferResponses, failNextResponse } from './stubs';

test.beforeEach(async ({ account, launchApp }) => {
  await account.enrollPerson('Ana Test', [await createSecondSubjectPhoto()]);
  await account.enrollPerson('Ben Test');
  await launchApp();
});

test('Add Face states', async ({ page }) => {
  await getButton(page, 'Ben Test').click();
  await getButton(page, 'Add Face').click();
  await captureScreen(page, 'add-face-empty');

  await failNextResponse(page, '/detect');
  const releaseResponses = await deferResponses(page, '/detect');
  await addGalleryPhoto(page, await createGroupPhoto());
  await expect(page.getByLabel('Looking for a face')).toBeVisible();
  await captureScreen(page, 'add-face-detecting');
  releaseResponses();
  await captureScreenWithText(page, 'Retry', 'add-face-error');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Exactly one face required')).toBeVisible();
  await captureScreen(page, 'add-face-group');

  await addGalleryPhoto(page, await createDimBlurredPhoto(), 'Replace photo');
  await expect(page.getByText('Blurry')).toBeVisible();
  await captureScreen(page, 'add-face-warnings');

  await addGalleryPhoto(page, await createSubjectPhoto(), 'Replace photo');
  await expect(page.getByText('Sharp')).toBeVisible();
  await page.getByRole('checkbox').check();
  await captureScreen(page, 'add-face');

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save anyway')).toBeVisible();
  await captureScreen(page, 'add-face-duplicate');
});

test('Verify states', async ({ page }) => {
  await getButton(page, 'Verify').click();
  await captureScreen(page, 'verify-empty');

  await addGalleryPhoto(page, await createNoFacePhoto(), 'Add first photo');
  await getButton(page, 'Add second photo').click();
  await captureScreen(page, 'verify-source-sheet');
  await getButton(page, 'Enrolled person').click();
  await expect(getButton(page, /^Ana Test,/)).toBeVisible();
  await captureScreen(page, 'verify-person-sheet');

  await getButton(page, /^Ana Test,/).click();
  await getButton(page, 'Compare').click();
  await expect(page.getByLabel('Problem with the first photo')).toBeVisible();
  await captureScreen(page, 'verify-refused');

  await addGalleryPhoto(page, await createSubjectPhoto(), 'Replace first photo');
  await setOnline(page, false);
  await captureScreen(page, 'verify-offline');

  await setOnline(page, true);
  await getButton(page, 'Compare').click();
  await expect(getButton(page, 'Export PNG')).toBeVisible();
  await captureScreen(page, 'result-verify-person');
});

test('Recognize and Analyze states', async ({ page }) => {
  await getButton(page, 'Analyze').click();
  await captureScreen(page, 'analyze-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Recognize').click();
  await addGalleryPhoto(page, await createGroupPhoto());
  await failNextResponse(page, '/recognize');
  const releaseResponses = await deferResponses(page, '/recognize');
  await getButton(page, 'Identify').click();
  await captureScreen(page, 'recognize-submitting');
  releaseResponses();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'recognize-error');

  await deferResponses(page, '/recognize');
  await getButton(page, 'Retry').click();
  await captureScreenWithText(page, 'Server slow, retry', 'recognize-timeout');
});
