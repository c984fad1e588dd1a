import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { useStoreDispatch } from '../store/hooks';
import { connectivityChanged } from '../store/slices/connectivitySlice';

/** Reports connectivity and foreground changes to the store, which then refetches queries. */
export function useDeviceListeners(): void {
  const { connectivity } = usePlatform();
  const dispatch = useStoreDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        let wasOnline = true;
        const removeConnectivityListener = connectivity.addListener(isOnline => {
          dispatch(connectivityChanged(isOnline));
          if (isOnline !== wasOnline) {
            dispatch(isOnline ? onOnline() : onOffline());
          }
          wasOnline = isOnline;
        });
        const appStateSubscription = AppState.addEventListener('change', status =>
          dispatch(status === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          removeConnectivityListener();
          appStateSubscription.remove();
        };
      }),
    [connectivity, dispatch],
  );
}
