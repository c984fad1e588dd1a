import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/types/api';

export async function fillCredentials(
  page: Page,
  { email, password }: Schemas['Credentials'],
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

export async function signIn(page: Page, credentials: Schemas['Credentials']): Promise<void> {
  await fillCredentials(page, credentials);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Fills the image slot named `slotName` with `photo`, chosen from the gallery. */
export async function addGalleryPhoto(
  page: Page,
  photo: Buffer,
  slotName = 'Add photo',
): Promise<void> {
  await getButton(page, slotName).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Gallery').click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo });
}
