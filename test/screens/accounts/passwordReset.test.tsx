import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../renderApp';
import { fillField, findButton, pressButtons } from '../../screenActions';

async function requestResetCode() {
  const app = await renderApp({ signedIn: false });
  await fillField('Email', 'operator@example.com');
  await pressButtons('Forgot password?', 'Send code');
  await fillField('New password', 'battery staple');
  return app;
}

test('the emailed code signs in with the new password', async () => {
  const { account } = await requestResetCode();
  await fillField('Code', account.resetCode!);
  await pressButtons('Set new password');

  expect(await findButton('Recognize')).toBeOnTheScreen();
  expect(account.password).toBe('battery staple');
});

test('a wrong code is reported', async () => {
  const { api } = await requestResetCode();
  api.refuseNext('confirmPasswordReset', 'INVALID_RESET_CODE');
  await fillField('Code', '000000');
  await pressButtons('Set new password');

  expect(await screen.findByText(/^Wrong or expired code/)).toBeOnTheScreen();
});

test('a new code can be requested only after the cooldown', async () => {
  const { api } = await requestResetCode();
  expect(await findButton(/^Send a new code in/)).toBeDisabled();

  await advanceTime(30_000);
  await pressButtons('Send a new code');

  expect(api.getRequests('requestPasswordReset')).toHaveLength(2);
});

test('the cooldown counts the time for which the app was suspended', async () => {
  await requestResetCode();

  jest.setSystemTime(Date.now() + 30_000);
  await advanceTime(1000);

  expect(await findButton('Send a new code')).toBeEnabled();
});
