import type { HapticsAdapter } from '../../src/platform/types';

/** A computer has no vibration motor, so each haptic is logged to the console. */
export const haptics: HapticsAdapter = {
  triggerHaptic: type => console.debug(`Haptic: ${type}`),
};
