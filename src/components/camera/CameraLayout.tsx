import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../config/theme';
import type { CameraSession } from '../../hooks/useCameraSession';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { CameraUnavailable, type CameraUnavailableProps } from './CameraUnavailable';
import { PreviewArea } from './PreviewArea';

interface CameraLayoutProps extends CameraUnavailableProps {
  title: string;
  camera: CameraSession;
  /** A `FaceGuide` or a `HeaderScrim`, and a `CameraPanel`. */
  children: ReactNode;
}

/** The frame of the camera screens: preview, floating controls, and the states with no camera. */
export function CameraLayout({ title, camera, children, ...unavailableProps }: CameraLayoutProps) {
  const { Preview } = usePlatform().camera;
  const insets = useSafeAreaInsets();
  const { permission, status, facing, isActive, attachHandle, reportStarted, reportFailure } =
    camera;

  const switchButton = permission === 'granted' && (
    <IconButton
      icon="switch-camera"
      label={facing === 'front' ? 'Switch to back camera' : 'Switch to front camera'}
      onPress={camera.switchFacing}
    />
  );
  const header = <StackHeader isModal title={title} action={switchButton} />;

  if (permission === 'denied' || status === 'failed') {
    return (
      <Screen header={header}>
        <CameraUnavailable camera={camera} {...unavailableProps} />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <PreviewArea>
        {permission === 'granted' && (
          <Preview
            ref={attachHandle}
            facing={facing}
            isActive={isActive}
            hasFrameOutput={camera.mode === 'tracking'}
            onStarted={reportStarted}
            onError={reportFailure}
          />
        )}
      </PreviewArea>
      <View style={[styles.controls, { paddingTop: insets.top }]}>
        {header}
        <OfflineBanner />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.control },
  controls: { zIndex: 1 },
});
