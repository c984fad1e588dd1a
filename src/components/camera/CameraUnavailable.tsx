import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CameraSession } from '../../hooks/useCameraSession';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollContent } from '../ScrollContent';

export interface CameraUnavailableProps {
  camera: CameraSession;
  /** One sentence that says why this screen needs the camera. */
  permissionRationale: string;
  /** A button that continues without the camera. */
  fallbackAction?: ReactNode;
}

/** Explains a denied permission or a camera failure, and offers the ways out. */
export function CameraUnavailable({
  camera,
  permissionRationale,
  fallbackAction,
}: CameraUnavailableProps) {
  const platform = usePlatform();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isDenied = camera.permission === 'denied';
  const title = isDenied ? 'Camera access is off' : 'Camera unavailable';
  useAnnouncement(title);

  return (
    <ScrollContent contentContainerStyle={{ paddingBottom }}>
      {isDenied ? (
        <EmptyState
          icon="camera-off"
          title={title}
          message={`${permissionRationale} You can allow it in Settings.`}
        >
          <Button
            label="Open Settings"
            icon="settings"
            onPress={() => void platform.camera.openSystemSettings()}
          />
          {fallbackAction}
        </EmptyState>
      ) : (
        <EmptyState
          icon="camera-off"
          title={title}
          message="Another app may be using it. Close that app, or switch to the other camera."
        >
          <Button label="Try again" icon="rotate-cw" onPress={camera.restartCamera} />
          {fallbackAction}
        </EmptyState>
      )}
    </ScrollContent>
  );
}
