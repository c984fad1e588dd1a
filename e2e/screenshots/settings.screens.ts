import { getButton, openTab, setOnline, test } from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { exceedAttemptLimit } from './exceedAttemptLimit';
import { deferLongTimers, deferResponses } from './stubs';

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp();
  await openTab(page, 'Settings');
});

test('settings states', async ({ page }) => {
  await captureScreen(page, 'settings');
  await setOnline(page, false);
  await captureScreen(page, 'settings-offline');
  await setOnline(page, true);

  await page.getByRole('switch').click();
  await openTab(page, 'Home');
  await getButton(page, 'Wink').waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-wink-off');
});

test('a refused account deletion', async ({ page }) => {
  await getButton(page, /^Delete account/).click();
  await captureScreenWithText(page, 'Delete your account?', 'delete-account');

  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await setOnline(page, false);
  await captureScreen(page, 'delete-account-offline');
  await setOnline(page, true);

  await getButton(page, 'Delete').click();
  await captureScreenWithText(page, 'Wrong password', 'delete-account-wrong-password');

  await exceedAttemptLimit(page, 'Delete');
  await captureScreen(page, 'delete-account-too-many-attempts');
});

test('an accepted account deletion', async ({ page, account }) => {
  await getButton(page, /^Delete account/).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await deferLongTimers(page);
  const releaseResponses = await deferResponses(page, '/account');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'delete-account-submitting');
  releaseResponses();
  await captureScreenWithText(page, 'Account deleted', 'delete-account-done');
});

test('an expired session', async ({ page }) => {
  await deferLongTimers(page);
  await page.route('**/api/account', route =>
    route.fulfill({ status: 401, json: { errorCode: 'UNAUTHENTICATED' } }),
  );
  await page.getByRole('switch').click();
  await captureScreenWithText(page, 'Your session has ended', 'sign-in-session-ended');
});
