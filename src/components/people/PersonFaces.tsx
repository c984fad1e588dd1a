import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../config/theme';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteFaceMutation } from '../../store/api/peopleApi';
import type { FaceImage } from '../../types/api';
import { formatTimestamp } from '../../utils/formatDates';
import { showConfirmationToast } from '../../utils/toasts';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CachedImage } from '../CachedImage';
import { ConfirmDialog } from '../ConfirmDialog';
import { EmptyState } from '../EmptyState';
import { ServerButton } from '../ServerButton';
import { FaceGrid } from './FaceGrid';

/** A person's photos. A tap opens one, and both that sheet and a long press lead to deleting it. */
export function PersonFaces({ faces }: { faces: FaceImage[] }) {
  const [selectedFace, setSelectedFace] = useState<FaceImage>();
  const [deleteFace, deletion] = useDeleteFaceMutation();
  const viewerSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const { closeAndDeferAction, runDeferredAction } = useDeferredAction(viewerSheet.close);

  function openViewer(face: FaceImage) {
    setSelectedFace(face);
    viewerSheet.open();
  }

  function openDeleteDialog(face: FaceImage) {
    setSelectedFace(face);
    deletion.reset();
    deleteDialog.open();
  }

  async function confirmDeletion(face: FaceImage) {
    const { error } = await deleteFace(face);
    if (!error) {
      deleteDialog.close();
      showConfirmationToast('Photo deleted');
    }
  }

  return (
    <>
      {faces.length === 0 ? (
        <EmptyState
          isCompact
          icon="image-plus"
          title="No photos yet"
          message="Add a few so they can be recognized."
        />
      ) : (
        <>
          <FaceGrid faces={faces} onOpen={openViewer} onDelete={openDeleteDialog} />
          <AppText variant="caption" tone="tertiary">
            Touch and hold a photo to delete it.
          </AppText>
        </>
      )}
      {selectedFace && (
        <>
          <BottomSheet
            title="Enrolled photo"
            isOpen={viewerSheet.isOpen}
            onClose={viewerSheet.close}
            onClosed={runDeferredAction}
          >
            <CachedImage imageRef={selectedFace.imageRef} variant="full" style={styles.fullPhoto} />
            <AppText variant="caption" tone="secondary" isCentered>
              Added with consent on {formatTimestamp(selectedFace.createdAt)}
            </AppText>
            <ButtonRow>
              <ServerButton
                variant="secondary"
                icon="trash-2"
                label="Delete"
                onPress={() => closeAndDeferAction(() => openDeleteDialog(selectedFace))}
              />
              <Button label="Done" onPress={viewerSheet.close} />
            </ButtonRow>
          </BottomSheet>
          <ConfirmDialog
            title="Delete this photo?"
            message={
              faces.length > 1
                ? 'It will no longer be used to recognize this person.'
                : 'It is their only photo, so they won’t be recognized until you add another.'
            }
            confirmLabel="Delete"
            isOpen={deleteDialog.isOpen}
            onClose={deleteDialog.close}
            onConfirm={() => confirmDeletion(selectedFace)}
            isLoading={deletion.isLoading}
            error={deletion.error}
          >
            <CachedImage
              imageRef={selectedFace.imageRef}
              variant="thumbnail"
              style={styles.thumbnail}
            />
          </ConfirmDialog>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullPhoto: { aspectRatio: 1, borderRadius: radii.row },
  thumbnail: { width: 96, height: 112, alignSelf: 'center', borderRadius: radii.image },
});
