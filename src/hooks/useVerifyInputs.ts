import { useState } from 'react';
import type { CheckRequest } from '../store/api/checksApi';
import type { PersonSummary } from '../types/api';
import { usePhotoSlot } from './usePhotoSlot';
import { useRunCheck } from './useRunCheck';

/** The two inputs of a verification. The second is either a photo or an enrolled person. */
export function useVerifyInputs(initialPerson: PersonSummary | undefined) {
  const check = useRunCheck();
  const [person, setPerson] = useState(initialPerson);
  const firstSlot = usePhotoSlot(check.clearError);
  const secondSlot = usePhotoSlot(() => {
    setPerson(undefined);
    check.clearError();
  });

  function selectPerson(selectedPerson: PersonSummary) {
    secondSlot.removePhoto();
    setPerson(selectedPerson);
  }

  function getRequest(): CheckRequest | undefined {
    const firstImage = firstSlot.photo?.uri;
    if (!firstImage || secondSlot.isPreparing) {
      return undefined;
    }
    if (secondSlot.photo) {
      return { type: 'verify', imageUris: { firstImage, secondImage: secondSlot.photo.uri } };
    }
    return person && { type: 'verify', imageUris: { firstImage }, fields: { personId: person.id } };
  }

  return { check, request: getRequest(), firstSlot, secondSlot, person, selectPerson };
}
