import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isForeground;
}
