import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { formatSpokenOutcome } from '../services/results/describeOperation';
import type { ResultDescription } from '../services/results/types';
import type { Operation } from '../types/api';

/** Gives one haptic and one screen-reader announcement when a new result appears. */
export function useVerdictFeedback(
  operation: Operation,
  description: ResultDescription,
  isNew: boolean,
): void {
  const { haptics } = usePlatform();
  const [announcement] = useState(formatSpokenOutcome(operation, description));
  const hapticType = description.isPositive ? 'success' : 'warning';

  useEffect(() => {
    if (isNew) {
      haptics.triggerHaptic(hapticType);
      // At the default priority, VoiceOver interrupts the announcement to read the new screen.
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { priority: 'high' });
    }
  }, [haptics, hapticType, announcement, isNew]);
}
