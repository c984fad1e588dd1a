import { createSubjectPhoto, expect, fillCredentials, getButton, openTab, test } from './support';

test.beforeEach(async ({ account, launchApp }) => {
  const photo = await createSubjectPhoto();
  await account.enrollPerson('Ana Test', [photo]);
  await account.runCheck('recognize', photo);
  await launchApp();
});

test('a long press deletes a photo', async ({ page }) => {
  await getButton(page, 'Ana Test').click();
  await getButton(page, 'Photo 1 of 1').hover();
  await page.mouse.down();
  await expect(page.getByText('Delete this photo?')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Delete').click();

  await expect(page.getByText(/^0 of 10 photos/)).toBeVisible();
});

test('Delete Person removes their name and photo from history', async ({ page }) => {
  await getButton(page, 'Ana Test').click();
  await getButton(page, 'Delete Person').click();
  await getButton(page, 'Delete').click();
  await getButton(page, /^Deleted person/).click();

  await expect(page.getByText('Photo removed').first()).toBeVisible();
  await expect(page.getByText('Ana Test')).toHaveCount(0);
});

test('a deleted account can no longer sign in', async ({ page, account }) => {
  await openTab(page, 'Settings');
  await getButton(page, /^Delete account/).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await getButton(page, 'Delete').click();

  await fillCredentials(page, account);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Wrong email or password')).toBeVisible();
});
