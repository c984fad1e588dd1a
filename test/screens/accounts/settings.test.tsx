import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import {
  fillField,
  findButton,
  openScreen,
  pressButtons,
  user,
  waitUntilSettled,
} from '../../screenActions';

test('the match threshold is shown', async () => {
  await openScreen(['Settings']);

  expect(screen.getByText('0.40')).toBeOnTheScreen();
});

test('the Wink tile stays hidden after an offline restart', async () => {
  const { fakes } = await openScreen(['Settings']);
  await user.press(screen.getByRole('switch'));
  fakes.device.setOnline(false);
  await renderApp({ fakes });

  expect(await findButton('Liveness')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Wink' })).toBeNull();
});

test('the wink switch reverts when the server fails', async () => {
  const { api } = await openScreen(['Settings']);
  api.failNext('updateAccount');
  await user.press(screen.getByRole('switch'));

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a 401 for the wink switch says that the session has ended', async () => {
  const { account } = await openScreen(['Settings']);
  account.tokens.clear();
  await user.press(screen.getByRole('switch'));
  await waitUntilSettled();

  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
});

test('signing out while the wink switch is saving reports no error', async () => {
  const { api } = await openScreen(['Settings']);
  api.deferNext('updateAccount');
  await user.press(screen.getByRole('switch'));
  await pressButtons('Sign out');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('a wrong password does not delete the account', async () => {
  const { api } = await openScreen(['Settings']);
  await pressButtons(/^Delete account/);
  await fillField('Password', 'incorrect');
  await pressButtons('Delete');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(api.accounts).toHaveLength(1);
});
