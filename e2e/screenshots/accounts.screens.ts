import {
  createCredentials,
  expect,
  fillCredentials,
  getButton,
  openTab,
  setOnline,
  test,
} from '../support';
import { captureScreen, deferResponses, failNextResponse } from './captureScreen';

test('sign-in states', async ({ page, openApp }) => {
  await openApp(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-field-errors');

  await fillCredentials(page, createCredentials());
  const releaseResponses = await deferResponses(page, '/auth/login');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-submitting');
  releaseResponses();
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-credentials');

  await failNextResponse(page, '/auth/login', 429, 'TOO_MANY_ATTEMPTS');
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await setOnline(page, false);
  await captureScreen(page, 'sign-in-rate-limited-offline');
});

test('registration and reset states', async ({ page, account, openApp }) => {
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'register');

  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot password?').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await captureScreen(page, 'reset-request');

  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
  await getButton(page, 'Set new password').click();
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await captureScreen(page, 'reset-wrong-code');
});

test('settings states', async ({ page, launchApp }) => {
  await launchApp();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await getButton(page, /^Delete account/).click();
  await page.getByRole('textbox', { name: 'Password' }).fill('not the password');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Wrong password')).toBeVisible();
  await captureScreen(page, 'settings-delete-account');

  await getButton(page, 'Cancel').click();
  await setOnline(page, false);
  await captureScreen(page, 'settings-offline');
});
