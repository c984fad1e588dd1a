import { useCallback, useImperativeHandle } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraFacing, CameraPreviewProps } from '../../types';
import { toFileUri } from '../fileUri';
import { useFrameCapture } from './useFrameCapture';

/** Before Android 13, CameraX mirrors the front preview whatever `mirrorMode` is. */
const MIRROR_MODE_API_LEVEL = 33;

function needsMirrorTransform(facing: CameraFacing): boolean {
  const isMirroredBySystem = Platform.OS === 'android' && Platform.Version < MIRROR_MODE_API_LEVEL;
  return facing === 'front' && !isMirroredBySystem;
}

function CameraSession(props: CameraPreviewProps) {
  const { ref, facing, isActive, hasFrameOutput, onStarted, onError } = props;
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const { frameOutput, captureFrame, abortCapture } = useFrameCapture(isActive && hasFrameOutput);

  useImperativeHandle(
    ref,
    () => ({
      captureFrame,
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return toFileUri(filePath);
      },
    }),
    [captureFrame, photoOutput],
  );

  const handleStopped = useCallback(() => abortCapture('the camera stopped'), [abortCapture]);
  const handleError = useCallback(
    (error: Error) => {
      abortCapture(error.message);
      onError(error);
    },
    [abortCapture, onError],
  );

  // `mirrorMode` applies to every output, so it stays off and a transform mirrors the preview.
  // Android can transform the preview only in its "compatible" mode.
  return (
    <View style={[StyleSheet.absoluteFill, needsMirrorTransform(facing) && styles.mirrored]}>
      <Camera
        style={StyleSheet.absoluteFill}
        device={facing}
        isActive={isActive}
        outputs={hasFrameOutput ? [frameOutput, photoOutput] : [photoOutput]}
        mirrorMode="off"
        implementationMode="compatible"
        orientationSource="interface"
        resizeMode="cover"
        onStarted={onStarted}
        onStopped={handleStopped}
        onError={handleError}
      />
    </View>
  );
}

/** Each `facing` gets its own session, because iOS reports no start when a session changes device. */
export function CameraPreview(props: CameraPreviewProps) {
  return <CameraSession key={props.facing} {...props} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
