import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';

/** Prompts once. A denial is checked again each time the app returns, as it does from Settings. */
export function useCameraPermission(isActive: boolean) {
  const { camera } = usePlatform();
  const [permission, setPermission] = useState<'pending' | 'granted' | 'denied'>('pending');

  useEffect(() => {
    void camera
      .hasPermission()
      .then(isGranted => isGranted || camera.requestPermission())
      .catch(() => false)
      .then(isGranted => setPermission(isGranted ? 'granted' : 'denied'));
  }, [camera]);

  useEffect(() => {
    if (isActive && permission === 'denied') {
      void camera.hasPermission().then(isGranted => isGranted && setPermission('granted'));
    }
  }, [camera, isActive, permission]);

  return permission;
}
