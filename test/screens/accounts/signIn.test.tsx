import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../renderApp';
import { fillField, findButton, pressButtons } from '../../screenActions';

async function fillCredentials(email = 'operator@example.com', password = 'correct horse') {
  await fillField('Email', email);
  await fillField('Password', password);
}

test('signing in opens Home', async () => {
  await renderApp({ signedIn: false });
  await fillCredentials(' operator@example.com ');
  await pressButtons('Sign in');

  expect(await findButton('Recognize')).toBeOnTheScreen();
});

test('a wrong password is reported', async () => {
  await renderApp({ signedIn: false });
  await fillCredentials('operator@example.com', 'incorrect');
  await pressButtons('Sign in');

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

test('the return key sends nothing while offline', async () => {
  const { api, device } = await renderApp({ signedIn: false });
  await fillCredentials();
  device.setOnline(false);
  api.isReachable = true;
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(api.getRequests('logIn')).toHaveLength(0);
});

test('a repeated return key submits once', async () => {
  const { api } = await renderApp({ signedIn: false });
  await fillCredentials();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(api.getRequests('logIn')).toHaveLength(1);
});

test('registration asks for a password of 8 characters', async () => {
  await renderApp({ signedIn: false });
  await pressButtons('Create an account');
  await fillCredentials('new@example.com', '1234567');
  await pressButtons('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('registration reports an email that is taken', async () => {
  await renderApp({ signedIn: false });
  await pressButtons('Create an account');
  await fillCredentials();
  await pressButtons('Create account');

  expect(await screen.findByText('This email already has an account')).toBeOnTheScreen();
});
