import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildRecognizedFace, buildRecognizeOperation, buildUnknownFace } from '../../factories';
import { openScreen, pressButtons } from '../../screenActions';
import { openResult, renamePerson } from './support';

function recognizePhoto(face = buildRecognizedFace()) {
  return openScreen(['Recognize', 'Add photo', 'Gallery', 'Identify'], ({ account, api }) => {
    account.addPerson({ id: 'ana', faceCount: 1 });
    api.setResults('recognizeFaces', { faces: [face] });
  });
}

test('a new result opens without a request for the operation', async () => {
  const { api } = await recognizePhoto();

  expect(screen.getByText('Face recognized')).toBeOnTheScreen();
  expect(api.getRequests('getOperation')).toEqual([]);
});

test('a new verdict is announced with its confidence', async () => {
  await recognizePhoto();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Ana Test, 75% confidence',
    { priority: 'high' },
  );
});

test.each([
  ['success', buildRecognizedFace()],
  ['warning', buildUnknownFace()],
])('a new verdict gives one %s haptic', async (hapticType, face) => {
  const { device } = await recognizePhoto(face);

  expect(device.haptics).toEqual([hapticType]);
});

test('a result opened from History gives no verdict haptic', async () => {
  const { device } = await openResult(buildRecognizeOperation());

  expect(device.haptics).not.toContain('success');
});

test('Recognize another opens the camera above an empty Recognize screen', async () => {
  await recognizePhoto();

  await pressButtons('Recognize another');
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  await pressButtons('Close');

  expect(screen.getByLabelText('Identify')).toBeDisabled();
});

test('a new result follows a rename of its match', async () => {
  await recognizePhoto(buildRecognizedFace({ personId: 'ana' }));
  await pressButtons(/^Ana Test, 75%/);

  await renamePerson('Bea Sample');
  await pressButtons('Back');

  expect(screen.getByLabelText(/^Bea Sample, 75%/)).toBeOnTheScreen();
});
