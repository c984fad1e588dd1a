import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../../src/platform/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('triggers %s as %s', (type, expected) => {
  haptics.triggerHaptic(type);
  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expected);
});
