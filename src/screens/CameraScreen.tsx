import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CameraLayout } from '../components/camera/CameraLayout';
import { CameraPanel } from '../components/camera/CameraPanel';
import { FaceGuide } from '../components/camera/FaceGuide';
import { HeaderScrim } from '../components/camera/HeaderScrim';
import { STARTING_PROMPT } from '../components/camera/prompts';
import { ShutterButton } from '../components/camera/ShutterButton';
import { IconButton } from '../components/IconButton';
import { spacing } from '../config/theme';
import { useCameraPhoto } from '../hooks/useCameraPhoto';
import { useCameraSession } from '../hooks/useCameraSession';
import type { StackScreenProps } from '../types/navigation';

export function CameraScreen({ route }: StackScreenProps<'Camera'>) {
  const { returnRouteName } = route.params;
  const camera = useCameraSession('photo');
  const { isBusy, takePhoto, pickPhoto } = useCameraPhoto(camera, returnRouteName);
  const isRunning = camera.status === 'running';
  const isSingleFace = returnRouteName === 'AddFace' || returnRouteName === 'Verify';
  const advice = isSingleFace
    ? 'Fit one face inside the oval.'
    : 'Keep every face in view and well lit.';
  const galleryProps = {
    icon: 'image',
    label: 'Choose from gallery',
    onPress: pickPhoto,
    isDisabled: isBusy,
  } as const;

  return (
    <CameraLayout
      title="Camera"
      camera={camera}
      permissionRationale="Likeness needs the camera to photograph a face."
      fallbackAction={<Button {...galleryProps} variant="secondary" />}
    >
      {isSingleFace ? <FaceGuide isHighlighted={isRunning} /> : <HeaderScrim />}
      <CameraPanel>
        <AppText variant="detail" tone="secondary" isCentered>
          {isRunning ? advice : STARTING_PROMPT.title}
        </AppText>
        <View style={styles.controls}>
          <IconButton {...galleryProps} style={styles.gallery} />
          <ShutterButton isLoading={isBusy || !isRunning} onPress={takePhoto} />
        </View>
      </CameraPanel>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', justifyContent: 'center' },
  gallery: { position: 'absolute', left: spacing.lg },
});
