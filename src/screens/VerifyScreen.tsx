import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { PeopleList } from '../components/people/PeopleList';
import { EnrolledPersonPreview } from '../components/photos/EnrolledPersonPreview';
import { ImageSlot } from '../components/photos/ImageSlot';
import { PhotoCheckLayout } from '../components/photos/PhotoCheckLayout';
import { PhotoSourceSheet } from '../components/photos/PhotoSourceSheet';
import { spacing } from '../config/theme';
import { useDisclosure } from '../hooks/useDisclosure';
import { usePhotoSources, type PhotoSource } from '../hooks/usePhotoSources';
import { useVerifyInputs } from '../hooks/useVerifyInputs';
import { getErrorMessage } from '../services/api/errorMessages';
import type { Person } from '../types/api';
import type { StackScreenProps } from '../types/navigation';

export function VerifyScreen({ route }: StackScreenProps<'Verify'>) {
  const { check, request, firstSlot, secondSlot, person, selectPerson } = useVerifyInputs(
    route.params?.person,
  );
  const [activeSlotIndex, setActiveSlotIndex] = useState(0);
  const sourceSheet = useDisclosure();
  const personSheet = useDisclosure();
  const photoSources = usePhotoSources((activeSlotIndex === 0 ? firstSlot : secondSlot).loadPhoto);
  const personSource: PhotoSource = {
    icon: 'users',
    label: 'Enrolled person',
    onSelect: personSheet.open,
  };

  function getSlotProps(slotIndex: number) {
    return {
      onPress: () => {
        setActiveSlotIndex(slotIndex);
        sourceSheet.open();
      },
      isDisabled: check.isRunning,
      errorTitle:
        check.error?.imageIndex === slotIndex ? getErrorMessage(check.error).title : undefined,
      style: styles.slot,
    };
  }

  function handlePersonSelection(selectedPerson: Person) {
    selectPerson(selectedPerson);
    personSheet.close();
  }

  return (
    <>
      <PhotoCheckLayout
        title="Verify"
        description="Compare two photos, or one photo with someone you enrolled."
        actionLabel="Compare"
        check={check}
        request={request}
      >
        <View style={styles.slots}>
          <ImageSlot
            {...getSlotProps(0)}
            slot={firstSlot}
            contentName="first photo"
            prompt="First photo"
          />
          <ImageSlot
            {...getSlotProps(1)}
            slot={secondSlot}
            contentName={person?.name ?? 'second photo'}
            prompt="Second photo"
          >
            {person && <EnrolledPersonPreview person={person} />}
          </ImageSlot>
        </View>
      </PhotoCheckLayout>
      <PhotoSourceSheet
        sources={activeSlotIndex === 0 ? photoSources : [...photoSources, personSource]}
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
      />
      <BottomSheet
        isFullHeight
        title="Choose a person"
        isOpen={personSheet.isOpen}
        onClose={personSheet.close}
      >
        <PeopleList requiresFace onSelect={handlePersonSelection} />
        <Button variant="secondary" label="Cancel" onPress={personSheet.close} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexGrow: 1, maxHeight: 300, flexDirection: 'row', gap: spacing.md },
  slot: { flex: 1, minHeight: 216 },
});
