import { startOfToday } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function addClockListener(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The start of the local day in milliseconds. The component renders again after midnight. */
export function useToday(): number {
  return useSyncExternalStore(addClockListener, () => startOfToday().getTime());
}
