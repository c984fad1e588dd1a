import { useState } from 'react';
import type { LocalImage } from '../platform/types';
import { toApiError, type ApiErrorCode } from '../services/api/apiError';
import { useAddFaceMutation } from '../store/api/peopleApi';
import type { Box, ImageSize, Schemas } from '../types/api';
import { useDeferredAction } from './useDeferredAction';
import { useDisclosure } from './useDisclosure';
import { useIdempotencyKey } from './useIdempotencyKey';

interface CandidateFace {
  photo: LocalImage;
  imageSize: ImageSize;
  box: Box;
}

export interface FaceConflict extends CandidateFace {
  errorCode: ApiErrorCode;
  person: Schemas['ConflictingPerson'];
}

/** Saves a face for a person, and opens a dialog when the server doubts whose face it is. */
export function useFaceEnrollment(personId: string, onSaved: () => void) {
  const [addFace, mutation] = useAddFaceMutation();
  const sendIdempotentRequest = useIdempotencyKey();
  const [hasConsent, setHasConsent] = useState(false);
  const [conflict, setConflict] = useState<FaceConflict>();
  const conflictDialog = useDisclosure();
  const { closeAndDeferAction, runDeferredAction } = useDeferredAction(conflictDialog.close);
  const requestError = mutation.error && toApiError(mutation.error);
  const saveError = requestError?.person ? undefined : requestError;

  // `overrideWarnings` does not change the key, so Retry finds the face of a timed-out override.
  function sendFace({ photo }: CandidateFace, overrideWarnings: boolean) {
    return sendIdempotentRequest(request => addFace({ ...request, overrideWarnings }), {
      personId,
      imageUri: photo.uri,
      consent: hasConsent,
    });
  }

  async function saveFace(candidate: CandidateFace) {
    const { error } = await sendFace(candidate, false);
    if (!error) {
      onSaved();
      return;
    }
    const { errorCode, person } = toApiError(error);
    if (person) {
      setConflict({ ...candidate, errorCode, person });
      conflictDialog.open();
    }
  }

  async function overrideConflict(candidate: CandidateFace) {
    const { error } = await sendFace(candidate, true);
    if (!error) {
      closeAndDeferAction(onSaved);
    }
  }

  return {
    hasConsent,
    setHasConsent,
    saveFace,
    isSaving: mutation.isLoading || mutation.isSuccess,
    saveError,
    clearSaveError: mutation.reset,
    conflictDialogProps: conflict && {
      conflict,
      isOpen: conflictDialog.isOpen,
      onClose: conflictDialog.close,
      onClosed: runDeferredAction,
      onConfirm: () => overrideConflict(conflict),
      isLoading: mutation.isLoading,
      error: saveError,
    },
  };
}
