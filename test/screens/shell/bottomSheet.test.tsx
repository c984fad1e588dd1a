import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { fillField, openScreen, pressButtons, waitUntilSettled } from '../../screenActions';

const LONG_DRAG = { translationY: 150, velocityY: 0 };

const openNameSheet = () => openScreen(['People', 'Add person']);

async function dragSheet(release: typeof LONG_DRAG, outcome: 'end' | 'cancel' = 'end') {
  const gesture = createGestureController('drag-to-dismiss');
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(release);
    gesture[outcome](release);
  });
  await waitUntilSettled();
}

test.each([
  ['a long drag', LONG_DRAG],
  ['a short flick', { translationY: 30, velocityY: 900 }],
])('%s down closes the sheet', async (_description, release) => {
  await openNameSheet();
  await dragSheet(release);

  expect(screen.queryByText('Add a person')).toBeNull();
});

test.each([
  ['a short drag', { translationY: 40, velocityY: 0 }],
  ['a drag that is thrown back up', { translationY: 150, velocityY: -900 }],
])('%s leaves the sheet open', async (_description, release) => {
  await openNameSheet();
  await dragSheet(release);

  expect(screen.getByText('Add a person')).toBeOnTheScreen();
});

test('a drag that the system cancels leaves the sheet open', async () => {
  await openNameSheet();
  await dragSheet(LONG_DRAG, 'cancel');

  expect(screen.getByText('Add a person')).toBeOnTheScreen();
});

test('a sheet that was dragged closed keeps the typed name', async () => {
  await openNameSheet();
  await fillField('Name', 'Ana');
  await dragSheet(LONG_DRAG);
  await pressButtons('Add person');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('a sheet cannot be dragged closed while it is saving', async () => {
  const { api } = await openNameSheet();
  api.setDelay('createPerson', 5000);
  await fillField('Name', 'Ana');
  await pressButtons('Continue');
  await dragSheet(LONG_DRAG);

  expect(screen.getByText('Add a person')).toBeOnTheScreen();
});
