import { screen } from '@testing-library/react-native';
import { addDays, startOfToday, startOfTomorrow, subMilliseconds } from 'date-fns';
import { AccessibilityInfo } from 'react-native';
import { createFakes } from '../../createFakes';
import { buildVerifyOperation } from '../../factories';
import { advanceTime, renderApp } from '../../renderApp';
import { findButton, openScreen, pressButtons } from '../../screenActions';

test('today’s count starts at local midnight', async () => {
  const fakes = createFakes();
  for (const date of [startOfToday(), subMilliseconds(startOfToday(), 1)]) {
    fakes.account.addOperation(buildVerifyOperation({}, { createdAt: date.toISOString() }));
  }
  await renderApp({ fakes });

  expect(await screen.findByLabelText('Today: 1')).toBeOnTheScreen();
});

test('today’s count restarts at midnight while the app stays open', async () => {
  await openScreen([], ({ account }) => account.addOperation(buildVerifyOperation()));
  await screen.findByLabelText('Today: 1');

  jest.setSystemTime(startOfTomorrow());
  await advanceTime(60_000);

  expect(await screen.findByLabelText('Today: 0')).toBeOnTheScreen();
});

test('the counts survive an offline restart', async () => {
  const fakes = createFakes();
  fakes.account.addPerson({ faceCount: 3 });
  await renderApp({ fakes });
  await screen.findByLabelText('Faces: 3');
  fakes.device.setOnline(false);
  await renderApp({ fakes });

  expect(await screen.findByLabelText('Faces: 3')).toBeOnTheScreen();
});

test('yesterday’s cached count is not shown as today’s', async () => {
  const fakes = createFakes();
  fakes.account.addOperation(buildVerifyOperation());
  await renderApp({ fakes });
  await screen.findByLabelText('Today: 1');
  fakes.device.setOnline(false);
  jest.setSystemTime(addDays(new Date(), 1));
  await renderApp({ fakes });

  expect(await screen.findByLabelText('Today: –')).toBeOnTheScreen();
});

test('the screen reader announces a lost connection once', async () => {
  const { device } = await openScreen(['Verify']);
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  device.setOnline(false);

  expect(announceMock.mock.calls).toEqual([['No connection']]);
});

test('a screen that crashes offers a restart that keeps the session', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const fakes = createFakes();
  fakes.account.addPerson({ name: 'Ana Test', createdAt: 'not a date' });
  await renderApp({ fakes });
  await pressButtons('Ana Test', 'Start again');

  expect(await findButton('Recognize')).toBeOnTheScreen();
});
