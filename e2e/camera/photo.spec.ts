import type { Page } from '@playwright/test';
import { createSubjectPhoto, expect, getButton, test } from '../support';

async function openCamera(page: Page): Promise<void> {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Camera').click();
}

test('a photo from the in-app camera is enrolled', async ({ account, launchAppWithCamera }) => {
  const { id } = await account.enrollPerson('Ana Test');
  const page = await launchAppWithCamera([await createSubjectPhoto()]);
  await getButton(page, 'Ana Test').click();
  await getButton(page, 'Add Face').click();

  await openCamera(page);
  await getButton(page, 'Take photo').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => account.getPerson(id)).toMatchObject({ faceCount: 1 });
});

test('with camera access denied, a gallery photo is used', async ({ launchAppWithCamera }) => {
  const photo = await createSubjectPhoto();
  const page = await launchAppWithCamera([photo]);
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await getButton(page, 'Analyze').click();

  await openCamera(page);
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from gallery').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo });

  await expect(getButton(page, 'Replace photo')).toBeVisible();
});
