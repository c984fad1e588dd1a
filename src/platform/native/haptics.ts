import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsAdapter } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticsAdapter = {
  triggerHaptic: type => HapticFeedback.trigger(FEEDBACK_TYPES[type]),
};
