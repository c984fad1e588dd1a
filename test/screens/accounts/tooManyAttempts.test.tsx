import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../renderApp';
import { fillField, openScreen, pressButtons } from '../../screenActions';

/** The fake API's `Retry-After` is 60 seconds. */
const WAIT_ADVICE = 'Try again in 1 minute.';

async function openResetConfirmation() {
  const app = await renderApp({ signedIn: false });
  await fillField('Email', 'operator@example.com');
  await pressButtons('Forgot password?', 'Send code');
  return app;
}

test('Sign-in says how long to wait', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.refuseNext('logIn', 'TOO_MANY_ATTEMPTS');
  await fillField('Email', 'operator@example.com');
  await fillField('Password', 'correct horse');
  await pressButtons('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts.*in 1 minute/);
});

test('Register says how long to wait', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.refuseNext('register', 'TOO_MANY_ATTEMPTS');
  await pressButtons('Create an account');
  await fillField('Email', 'new@example.com');
  await fillField('Password', 'correct horse');
  await pressButtons('Create account');

  expect(screen.getByText(WAIT_ADVICE)).toBeOnTheScreen();
});

test('the reset request says how long to wait', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.refuseNext('requestPasswordReset', 'TOO_MANY_ATTEMPTS');
  await fillField('Email', 'operator@example.com');
  await pressButtons('Forgot password?', 'Send code');

  expect(screen.getByText(WAIT_ADVICE)).toBeOnTheScreen();
});

test('resending the code says how long to wait', async () => {
  const { api } = await openResetConfirmation();
  api.refuseNext('requestPasswordReset', 'TOO_MANY_ATTEMPTS');
  await advanceTime(30_000);
  await pressButtons('Send a new code');

  expect(screen.getByText(WAIT_ADVICE)).toBeOnTheScreen();
});

test('the reset confirmation says how long to wait', async () => {
  const { api, account } = await openResetConfirmation();
  api.refuseNext('confirmPasswordReset', 'TOO_MANY_ATTEMPTS');
  await fillField('Code', account.resetCode!);
  await fillField('New password', 'battery staple');
  await pressButtons('Set new password');

  expect(screen.getByText(WAIT_ADVICE)).toBeOnTheScreen();
});

test('Delete account says how long to wait', async () => {
  const { api, account } = await openScreen(['Settings']);
  api.refuseNext('deleteAccount', 'TOO_MANY_ATTEMPTS');
  await pressButtons(/^Delete account/);
  await fillField('Password', account.password);
  await pressButtons('Delete');

  expect(screen.getByText(WAIT_ADVICE)).toBeOnTheScreen();
});
