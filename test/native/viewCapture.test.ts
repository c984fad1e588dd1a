import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../../src/platform/native/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['iOS path', '/temporary/card.png'],
  ['Android URI', 'file:///temporary/card.png'],
])('resolves the %s to a file URI', async (_description, captureResult) => {
  jest.mocked(captureRef).mockResolvedValue(captureResult);
  expect(await viewCapture.captureView({} as View, 'card')).toBe('file:///temporary/card.png');
});
