import type { Page } from '@playwright/test';
import { createSubjectPhoto, expect, fillCredentials, getButton, openTab, test } from './support';

/** The server receives each DELETE, and the app gets a gateway timeout in place of its response. */
async function dropDeletionResponses(page: Page): Promise<void> {
  await page.route('**/api/**', async route => {
    if (route.request().method() !== 'DELETE') {
      return route.fallback();
    }
    await route.fetch();
    return route.fulfill({ status: 504 });
  });
}

async function deleteAccount(page: Page, password: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Delete account/).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Delete').click();
}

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

test('a person whose deletion response is lost is shown as deleted', async ({ page }) => {
  await dropDeletionResponses(page);
  await getButton(page, 'Ana Test').click();
  await getButton(page, 'Delete Person').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('an account whose deletion response is lost is signed out', async ({ page, account }) => {
  await dropDeletionResponses(page);
  await deleteAccount(page, account.password);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ page, account }) => {
  await deleteAccount(page, account.password);

  await fillCredentials(page, account);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Wrong email or password')).toBeVisible();
});
