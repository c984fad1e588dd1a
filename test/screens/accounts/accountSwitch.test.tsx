import { screen } from '@testing-library/react-native';
import { createFakes, type Fakes } from '../../createFakes';
import { fillField, openScreen, pressButtons, waitUntilSettled } from '../../screenActions';
import { buildEnrolledMatch, openHistory, readDeviceData } from '../results/support';

async function switchAccount({ api }: Fakes) {
  const { profile, password } = api.addAccount({ email: 'second@example.com' });
  await pressButtons('Settings', 'Sign out');
  await fillField('Email', profile.email);
  await fillField('Password', password);
  await pressButtons('Sign in');
}

test.each(['Home', 'People', 'History'])(
  '%s shows nothing of the previous account while it loads',
  async tabName => {
    const fakes = createFakes();
    await openHistory([buildEnrolledMatch(fakes)], fakes);
    await pressButtons('People');
    fakes.api.setDelay('listPeople', 10_000);
    fakes.api.setDelay('listOperations', 10_000);

    await switchAccount(fakes);
    await pressButtons(tabName);

    expect(screen.queryAllByLabelText(/Ana Test/)).toEqual([]);
  },
);

test('a check that ends after the switch is not stored for the next account', async () => {
  const { fakes, api } = await openScreen(['Recognize', 'Add photo', 'Gallery']);
  const releaseResponse = api.deferNext('recognizeFaces');
  await pressButtons('Identify', 'Back');
  await switchAccount(fakes);

  releaseResponse();
  await waitUntilSettled();

  expect(readDeviceData(fakes)).not.toContain(fakes.account.operations[0].id);
});
