import { StyleSheet } from 'react-native';
import { Notice } from '../components/Notice';
import { ConsentCheckbox } from '../components/people/ConsentCheckbox';
import { FaceConflictDialog } from '../components/people/FaceConflictDialog';
import { QualityChips, QualityChipsSkeleton } from '../components/people/QualityChips';
import { PhotoTips } from '../components/photos/PhotoTips';
import { SinglePhotoInput } from '../components/photos/SinglePhotoInput';
import { BoxedPhoto } from '../components/results/BoxedPhoto';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { ServerButton } from '../components/ServerButton';
import { StackHeader } from '../components/StackHeader';
import { useFaceDetection } from '../hooks/useFaceDetection';
import { useFaceEnrollment } from '../hooks/useFaceEnrollment';
import { usePhotoSlot } from '../hooks/usePhotoSlot';
import { isRetryableError } from '../services/api/apiError';
import { getEnrollmentErrorMessage } from '../services/api/errorMessages';
import type { StackScreenProps } from '../types/navigation';
import { showConfirmationToast } from '../utils/toasts';

export function AddFaceScreen({ navigation, route }: StackScreenProps<'AddFace'>) {
  const { personId, personName } = route.params;
  const enrollment = useFaceEnrollment(personId, () => {
    showConfirmationToast('Photo saved');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const slot = usePhotoSlot(enrollment.clearSaveError);
  const { detection, candidate, isDetecting, detectionError, retryDetection } = useFaceDetection(
    slot.photo,
  );
  const error = detectionError ?? enrollment.saveError;

  const actionButton = isRetryableError(detectionError) ? (
    <ServerButton label="Retry" icon="rotate-cw" onPress={retryDetection} />
  ) : (
    <ServerButton
      label={isRetryableError(error) ? 'Retry' : 'Save'}
      icon={isRetryableError(error) ? 'rotate-cw' : undefined}
      onPress={() => candidate && enrollment.saveFace(candidate)}
      isDisabled={!candidate || !enrollment.hasConsent}
      isLoading={enrollment.isSaving}
    />
  );

  return (
    <Screen header={<StackHeader title="Add Face" />} footer={actionButton}>
      <ScrollContent>
        <SinglePhotoInput slot={slot} isDisabled={enrollment.isSaving}>
          {slot.photo && detection && (
            <BoxedPhoto
              uri={slot.photo.uri}
              imageSize={detection.imageSize}
              boxes={detection.faces.map(face => face.box)}
              isDashed={!candidate}
              style={StyleSheet.absoluteFill}
            />
          )}
        </SinglePhotoInput>
        {isDetecting && <QualityChipsSkeleton />}
        {error && <Notice {...getEnrollmentErrorMessage(error)} />}
        {candidate && <QualityChips warnings={candidate.quality.warnings} />}
        {candidate || isDetecting ? (
          <ConsentCheckbox
            personName={personName}
            isChecked={enrollment.hasConsent}
            isDisabled={enrollment.isSaving}
            onChange={enrollment.setHasConsent}
          />
        ) : (
          <PhotoTips />
        )}
      </ScrollContent>
      {enrollment.conflictDialogProps && <FaceConflictDialog {...enrollment.conflictDialogProps} />}
    </Screen>
  );
}
