import {
  createCredentials,
  fillCredentials,
  getButton,
  readResetCode,
  setOnline,
  test,
} from '../support';
import { captureScreen, captureScreenWithText } from './captureScreen';
import { exceedAttemptLimit } from './exceedAttemptLimit';
import { deferLongTimers, deferResponses } from './stubs';

test.beforeEach(({ page, openApp }) => openApp(page));

test('sign-in states', async ({ page }) => {
  await captureScreenWithText(page, 'Sign in to Likeness', 'sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreenWithText(page, 'Enter your email', 'sign-in-field-errors');

  await fillCredentials(page, createCredentials());
  await setOnline(page, false);
  await captureScreenWithText(page, 'No connection', 'sign-in-offline');
  await setOnline(page, true);

  const releaseResponses = await deferResponses(page, '/auth/login');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-submitting');
  releaseResponses();
  await captureScreenWithText(page, 'Wrong email or password', 'sign-in-wrong-credentials');

  await exceedAttemptLimit(page, 'Sign in');
  await captureScreen(page, 'sign-in-too-many-attempts');
});

test('registration states', async ({ page, account }) => {
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'register');

  await fillCredentials(page, { email: 'operator@', password: 'short' });
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'register-field-errors');

  await fillCredentials(page, account);
  await getButton(page, 'Create account').click();
  await captureScreenWithText(page, 'This email already has an account', 'register-email-taken');

  await exceedAttemptLimit(page, 'Create account');
  await captureScreen(page, 'register-too-many-attempts');
});

test('reset request states', async ({ page, account }) => {
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await captureScreenWithText(page, 'Enter your email', 'reset-request-field-error');

  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await captureScreen(page, 'reset-request');

  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await account.client.post('/auth/reset', { email: account.email });
  }
  await exceedAttemptLimit(page, 'Send code');
  await captureScreen(page, 'reset-request-too-many-attempts');
});

test.describe('after a reset code is sent', () => {
  test.beforeEach(async ({ page, account }) => {
    await page.clock.install();
    await getButton(page, 'Forgot password?').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
    await getButton(page, 'Send code').click();
  });

  test('refused codes', async ({ page }) => {
    await captureScreenWithText(page, 'Check your email', 'reset-code');
    await getButton(page, 'Set new password').click();
    await captureScreen(page, 'reset-code-field-errors');

    await page.clock.fastForward('00:30');
    await page.getByRole('textbox', { name: 'Code' }).fill('000000');
    await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
    await getButton(page, 'Set new password').click();
    await captureScreenWithText(page, /^Wrong or expired code/, 'reset-code-wrong');

    await exceedAttemptLimit(page, 'Set new password');
    await captureScreen(page, 'reset-code-too-many-attempts');
  });

  test('the accepted code', async ({ page, account }) => {
    await page.getByRole('textbox', { name: 'Code' }).fill(await readResetCode(account.email));
    await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
    await deferLongTimers(page);
    const releaseResponses = await deferResponses(page, '/auth/reset/');
    await getButton(page, 'Set new password').click();
    await captureScreen(page, 'reset-code-submitting');
    releaseResponses();
    await getButton(page, 'Recognize').waitFor();
    await captureScreenWithText(page, 'Password changed', 'reset-done');
  });
});
