import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CameraHandle } from '../platform/types';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { cameraSwitched, type CameraMode } from '../store/slices/cameraSlice';
import { useCameraPermission } from './useCameraPermission';
import { useIsForeground } from './useIsForeground';

export type CameraSession = ReturnType<typeof useCameraSession>;

/** The camera of one screen. It runs only while that screen is focused and in the foreground. */
export function useCameraSession(mode: CameraMode) {
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const permission = useCameraPermission(isActive);
  const dispatch = useStoreDispatch();
  const facing = useStoreSelector(state => state.camera[mode]);
  const [status, setStatus] = useState<'starting' | 'running' | 'failed'>('starting');
  const [handle, attachHandle] = useState<CameraHandle | null>(null);

  if (!isActive && status !== 'starting') {
    setStatus('starting');
  }

  return {
    mode,
    permission,
    facing,
    isActive,
    status,
    /** Null unless the camera is running. */
    handle: status === 'running' ? handle : null,
    attachHandle,
    reportStarted: useCallback(() => setStatus('running'), []),
    reportFailure: useCallback(() => setStatus('failed'), []),
    restartCamera: () => setStatus('starting'),
    switchFacing() {
      dispatch(cameraSwitched(mode));
      setStatus('starting');
    },
  };
}
