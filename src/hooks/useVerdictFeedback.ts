import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { formatSpokenOutcome } from '../services/results/describeOperation';
import type { ResultDescription } from '../services/results/types';
import type { Operation } from '../types/api';
import { useAnnouncement } from './useAnnouncement';

/** Gives one haptic and one screen-reader announcement when a new result appears. */
export function useVerdictFeedback(
  operation: Operation,
  description: ResultDescription,
  isNew: boolean,
): void {
  const { haptics } = usePlatform();
  const [announcement] = useState(formatSpokenOutcome(operation, description));
  const hapticType = description.isPositive ? 'success' : 'warning';

  useAnnouncement(isNew ? announcement : undefined);
  useEffect(() => {
    if (isNew) {
      haptics.triggerHaptic(hapticType);
    }
  }, [haptics, hapticType, isNew]);
}
