import type { Page } from '@playwright/test';
import { createDimBlurredPhoto } from '../server/test/fixtures/degradedPhotos';
import {
  addGalleryPhoto,
  createSecondSubjectPhoto,
  createStrangerPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  openTab,
  test,
} from './support';

async function preparePhotoFor(page: Page, personName: string, photo: Buffer): Promise<void> {
  await getButton(page, personName).click();
  await getButton(page, 'Add Face').click();
  await addGalleryPhoto(page, photo);
  await page.getByRole('checkbox').check();
}

test.beforeEach(async ({ account, launchApp }) => {
  await account.enrollPerson('Ana Test', [await createSubjectPhoto()]);
  await account.enrollPerson('Ben Test');
  await launchApp();
});

test('a poor photo gets advice and can still be saved', async ({ page }) => {
  await preparePhotoFor(page, 'Ana Test', await createDimBlurredPhoto());

  await expect(page.getByText('Blurry')).toBeVisible();
  await expect(page.getByText('Too dark')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('a stranger’s face is not saved under an enrolled name after Cancel', async ({ page }) => {
  await preparePhotoFor(page, 'Ana Test', await createStrangerPhoto());
  await getButton(page, 'Save').click();
  await expect(page.getByText('Is this the same person?')).toBeVisible();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(2);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText(/^1 of 10 photos/)).toBeVisible();
});

test('a possible duplicate names the other person and can be saved anyway', async ({ page }) => {
  await preparePhotoFor(page, 'Ben Test', await createSecondSubjectPhoto());
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/Already enrolled\?.*Ana Test/);

  await getButton(page, 'Save anyway').click();

  await expect(page.getByText(/^1 of 10 photos/)).toBeVisible();
});

test('a verification against a searched person is found in History by name', async ({ page }) => {
  await getButton(page, 'Verify').click();
  await addGalleryPhoto(page, await createSecondSubjectPhoto(), 'Add first photo');
  await getButton(page, 'Add second photo').click();
  await getButton(page, 'Enrolled person').click();
  await page.getByRole('textbox').fill('an');
  await expect(getButton(page, /^Ben Test,/)).toBeHidden();
  await getButton(page, /^Ana Test,/).click();
  await getButton(page, 'Compare').click();
  await expect(getButton(page, 'Export PNG')).toBeVisible();

  await page.reload();
  await openTab(page, 'History');
  const searchResponse = page.waitForResponse(/\/operations\?.*search=ana/);
  await page.getByRole('textbox').fill('ana');

  expect((await (await searchResponse).json()).items).toHaveLength(1);
  await expect(getButton(page, /^Match.*Ana Test/)).toBeVisible();
});

test('Person Detail opens Verify with that person in the second slot', async ({ page }) => {
  await getButton(page, 'Ana Test').click();
  await getButton(page, 'Verify this person').click();
  await addGalleryPhoto(page, await createStrangerPhoto(), 'Add first photo');
  await getButton(page, 'Compare').click();

  await expect(page.getByText('No match', { exact: true }).filter({ visible: true })).toBeVisible();
});
