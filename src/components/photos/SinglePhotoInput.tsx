import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { PhotoSlot } from '../../hooks/usePhotoSlot';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { ImageSlot } from './ImageSlot';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface SinglePhotoInputProps {
  slot: PhotoSlot;
  isDisabled: boolean;
  children?: ReactNode;
}

/** A screen's only image slot, with its source sheet. It grows into the free height. */
export function SinglePhotoInput(slotProps: SinglePhotoInputProps) {
  const sources = usePhotoSources(slotProps.slot.loadPhoto);
  const sourceSheet = useDisclosure();
  return (
    <>
      <ImageSlot
        {...slotProps}
        contentName="photo"
        prompt="Take or choose a photo"
        onPress={sourceSheet.open}
        style={styles.slot}
      />
      <PhotoSourceSheet sources={sources} isOpen={sourceSheet.isOpen} onClose={sourceSheet.close} />
    </>
  );
}

const styles = StyleSheet.create({ slot: { flexGrow: 1, minHeight: 208, maxHeight: 440 } });
