import type { Page } from '@playwright/test';
import {
  addGalleryPhoto,
  createGroupPhoto,
  createSubjectPhoto,
  expect,
  getButton,
  openTab,
  test,
} from './support';

async function pressAddFace(page: Page): Promise<void> {
  await openTab(page, 'People');
  await getButton(page, /^Ana Test,/).click();
  await getButton(page, 'Add Face').click();
}

test('acceptance check 2: a photo with one face is enrolled with consent', async ({
  page,
  account,
  launchApp,
}) => {
  const { id } = await account.enrollPerson('Ana Test');
  await launchApp();

  await pressAddFace(page);
  await addGalleryPhoto(page, await createSubjectPhoto());
  await page.getByRole('checkbox').check();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^1 of 10 photos/)).toBeVisible();
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );
  const person = await account.getPerson(id);
  expect(person).toMatchObject({ faceCount: 1, thumbnailImageId: person.faces[0].id });
});

test('acceptance check 3: a photo with two faces is refused', async ({
  page,
  account,
  launchApp,
}) => {
  const { id } = await account.enrollPerson('Ana Test');
  await launchApp();

  await pressAddFace(page);
  await addGalleryPhoto(page, await createGroupPhoto());

  await expect(page.getByText('Exactly one face required')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  expect(await account.getPerson(id)).toMatchObject({ faceCount: 0, faces: [] });
});

test('acceptance check 4: an 11th image is refused', async ({ page, account, launchApp }) => {
  const { id } = await account.enrollPerson('Ana Test', Array(10).fill(await createSubjectPhoto()));
  await launchApp();

  await pressAddFace(page);

  await expect(page.getByText('Limit 10 images per person')).toBeVisible();
  await expect(page.getByText(/^10 of 10 photos/)).toBeVisible();
  expect(await account.getPerson(id)).toMatchObject({ faceCount: 10 });
});

test('the server refuses an 11th image when another phone added the 10th', async ({
  page,
  account,
  launchApp,
}) => {
  const photo = await createSubjectPhoto();
  const { id } = await account.enrollPerson('Ana Test', Array(9).fill(photo));
  await launchApp();
  await pressAddFace(page);
  await addGalleryPhoto(page, photo);
  await page.getByRole('checkbox').check();

  await account.addFace(id, photo);
  await getButton(page, 'Save').click();

  await expect(page.getByText('Limit 10 images per person')).toBeVisible();
  expect(await account.getPerson(id)).toMatchObject({ faceCount: 10 });
});
