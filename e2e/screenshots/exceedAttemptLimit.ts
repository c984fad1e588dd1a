import type { Page } from '@playwright/test';
import { expect, getButton } from '../support';

/** Submits a form that the server refuses until the app says "Too many attempts". */
export async function exceedAttemptLimit(page: Page, buttonName: string): Promise<void> {
  const button = getButton(page, buttonName);
  await expect(async () => {
    await Promise.all([page.waitForResponse(response => !response.ok()), button.click()]);
    await expect(button).toBeEnabled();
    await expect(page.getByText('Too many attempts')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
