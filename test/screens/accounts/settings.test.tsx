import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import { fillField, findButton, openScreen, pressButtons, user } from '../../screenActions';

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

test('a wrong password does not delete the account', async () => {
  const { api } = await openScreen(['Settings']);
  await pressButtons(/^Delete account/);
  await fillField('Password', 'incorrect');
  await pressButtons('Delete');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(api.accounts).toHaveLength(1);
});
