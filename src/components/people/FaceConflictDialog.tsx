import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import type { FaceConflict } from '../../hooks/useFaceEnrollment';
import { getErrorMessage } from '../../services/api/errorMessages';
import { formatMatchConfidence } from '../../services/results/formatMetrics';
import { AppText } from '../AppText';
import { CachedImage } from '../CachedImage';
import { ConfirmDialog } from '../ConfirmDialog';
import { FaceCrop } from '../FaceCrop';
import type { ModalControlProps } from '../ModalOverlay';

interface FaceConflictDialogProps extends ModalControlProps {
  conflict: FaceConflict;
  onConfirm(): void;
  isLoading: boolean;
  error: unknown;
}

/** Shows the new face beside the enrolled face that it contradicts. */
export function FaceConflictDialog({ conflict, ...dialogProps }: FaceConflictDialogProps) {
  const { photo, imageSize, box, person } = conflict;
  const { title, advice } = getErrorMessage(conflict);

  return (
    <ConfirmDialog
      {...dialogProps}
      title={title}
      message={`${advice} Match confidence: ${formatMatchConfidence(person.confidence)}.`}
      confirmLabel="Save anyway"
    >
      <View style={styles.pair}>
        <CaptionedPhoto caption="New photo">
          <FaceCrop uri={photo.uri} imageSize={imageSize} box={box} style={styles.photo} />
        </CaptionedPhoto>
        <CaptionedPhoto caption={person.name}>
          <CachedImage imageRef={person.imageRef} variant="thumbnail" style={styles.photo} />
        </CaptionedPhoto>
      </View>
    </ConfirmDialog>
  );
}

function CaptionedPhoto({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View style={styles.column}>
      {children}
      <AppText variant="label" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  photo: { aspectRatio: 1, borderRadius: radii.image },
});
