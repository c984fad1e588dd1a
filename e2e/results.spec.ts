import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  addGalleryPhoto,
  createSecondSubjectPhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  createTenFacePhoto,
  expect,
  getButton,
  repeatFrame,
  test,
} from './support';
import { exportFile, exportPdfPages } from './support/exports';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function getOverlayBounds(page: Page): Promise<number[]> {
  return page
    .getByTestId('face-overlay')
    .locator('path')
    .last()
    .evaluate(path => {
      const { left, top, right, bottom } = path.getBoundingClientRect();
      return [left, top, right, bottom];
    });
}

test('acceptance check 8: an analysis shows its estimates and a wireframe on the face', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await getButton(page, 'Analyze').click();
  await addGalleryPhoto(page, await createSubjectPhoto());
  await getButton(page, 'Analyze').click();

  await expect(page.getByLabel(/^Age \d+, \d+% confidence$/)).toBeVisible();
  await expect(page.getByLabel(/^Gender Female, \d+% confidence$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveText(
    ['Happy', 'Sad', 'Angry', 'Surprise', 'Disgust', 'Neutral'].map(
      label => new RegExp(`^${label}\\d+%$`),
    ),
  );

  const faceBounds = await getOverlayBounds(page);
  await page.getByRole('radio', { name: 'Wireframe' }).click();

  await expect(page.getByTestId('face-overlay').locator('path').last()).toHaveAttribute(
    'd',
    /^(M[^M]+){1000,}$/,
  );
  expect(await getOverlayBounds(page)).toEqual(faceBounds.map(edge => expect.closeTo(edge, -1)));
});

test('a match shows the enrolled thumbnail and opens that person', async ({
  page,
  account,
  launchApp,
}) => {
  await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  await account.runCheck('recognize', await createSecondSubjectPhoto());
  await launchApp();
  await getButton(page, /Recognize · /).click();

  const match = getButton(page, /^Ana Test, \d+% confidence, Distance/);
  await expect(match.locator('img')).toHaveJSProperty('naturalWidth', 320);
  await match.click();

  await expect(getButton(page, 'Delete Person')).toBeVisible();
});

test('a face that matches two people could be either', async ({ page, account, launchApp }) => {
  await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  await account.enrollPerson('Ana Twin', [await createSecondSubjectPhoto()]);
  await account.runCheck('recognize', await createSubjectPhoto());
  await launchApp();

  await getButton(page, /^Ana Test or Ana Twin/).click();

  await expect(page.getByText('could be either')).toBeVisible();
  await expect(getButton(page, /^Ana Twin, \d+% confidence/)).toBeVisible();
});

test('Recognize another takes the next photo with the camera', async ({
  account,
  launchAppWithCamera,
}) => {
  await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  const page = await launchAppWithCamera(repeatFrame(await createSecondSubjectPhoto(), 1));
  await getButton(page, 'Recognize').click();
  await addGalleryPhoto(page, await createStrangerPhoto());
  await getButton(page, 'Identify').click();

  await getButton(page, 'Recognize another').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Identify').click();

  await expect(getButton(page, /^Ana Test, \d+% confidence, Distance/)).toBeVisible();
});

test('the PDF of ten faces with 60-character names is one page with every name', async ({
  page,
  account,
  launchApp,
}) => {
  const names = Array.from({ length: 10 }, (_, index) => `${'W'.repeat(59)}${index}`);
  for (const [index, name] of names.entries()) {
    await account.enrollPerson(name, [await createStrangerPhoto(index)]);
  }
  await account.runCheck('recognize', await createTenFacePhoto());
  await launchApp();
  await getButton(page, /Recognize · /).click();

  const pages = await exportPdfPages(page);

  expect(pages).toHaveLength(1);
  expect(new Set(pages[0].match(/W\d\b/g)).size).toBe(names.length);
});

test('the PDF of a ten-face analysis is one page with every face', async ({
  page,
  account,
  launchApp,
}) => {
  await account.runCheck('analyze', await createTenFacePhoto());
  await launchApp();
  await getButton(page, /Analyze · /).click();

  const pages = await exportPdfPages(page);

  expect(pages).toHaveLength(1);
  expect(pages[0].match(/Gender/g)).toHaveLength(10);
});

test('the PNG holds a card that is taller than the screen', async ({
  page,
  account,
  launchApp,
}) => {
  await account.runCheck('recognize', await createTenFacePhoto());
  await launchApp();
  await getButton(page, /Recognize · /).click();

  const png = await readFile(await exportFile(page, 'PNG'));

  const viewport = page.viewportSize()!;
  const pixelRatio = png.readUInt32BE(PNG_WIDTH_OFFSET) / viewport.width;
  expect(png.readUInt32BE(PNG_HEIGHT_OFFSET) / pixelRatio).toBeGreaterThan(viewport.height);
});
