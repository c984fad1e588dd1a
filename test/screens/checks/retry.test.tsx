import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../renderApp';
import { findButton, openScreen, pressButtons } from '../../screenActions';

async function openRecognizeWithPhoto() {
  const app = await openScreen(['Recognize', 'Add photo', 'Gallery']);
  const listKeys = () =>
    app.api.getRequests('recognizeFaces').map(({ idempotencyKey }) => idempotencyKey);
  return { ...app, listKeys };
}

test('a check times out after 20 seconds', async () => {
  const { api } = await openRecognizeWithPhoto();
  api.setDelay('recognizeFaces', 60_000);
  await pressButtons('Identify');
  await advanceTime(19_000);
  expect(screen.queryByText('Server slow, retry')).toBeNull();

  await advanceTime(1100);
  expect(screen.getByText('Server slow, retry')).toBeOnTheScreen();
});

test('Retry after a 5xx reuses the idempotency key', async () => {
  const { api, listKeys } = await openRecognizeWithPhoto();
  api.failNext('recognizeFaces');
  await pressButtons('Identify', 'Retry');

  const [firstKey, secondKey] = listKeys();
  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});

test('another photo gets a new idempotency key', async () => {
  const { api, listKeys } = await openRecognizeWithPhoto();
  api.failNext('recognizeFaces');
  await pressButtons('Identify', 'Replace photo', 'Gallery', 'Identify');

  expect(new Set(listKeys()).size).toBe(2);
});

test('repeating a finished check logs a second operation', async () => {
  const { account } = await openRecognizeWithPhoto();
  await pressButtons('Identify');
  await findButton('Export PNG');
  await pressButtons('Back', 'Identify');

  expect(account.operations).toHaveLength(2);
});

test('a running check ignores further presses', async () => {
  const { api, listKeys } = await openRecognizeWithPhoto();
  api.deferNext('recognizeFaces');
  await pressButtons('Identify', 'Identify');

  expect(listKeys()).toHaveLength(1);
});

test('a check that ends after leaving its screen opens no Result', async () => {
  const { api } = await openRecognizeWithPhoto();
  const releaseResponse = api.deferNext('recognizeFaces');
  await pressButtons('Identify', 'Back');
  releaseResponse();
  await advanceTime(1000);

  expect(screen.queryByRole('heading', { name: 'Result' })).toBeNull();
});
