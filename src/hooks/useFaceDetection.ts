import { skipToken } from '@reduxjs/toolkit/query';
import type { LocalImage } from '../platform/types';
import { toApiError, type ApiError } from '../services/api/apiError';
import { useDetectFacesQuery } from '../store/api/peopleApi';
import type { Schemas } from '../types/api';

/** The refusal that the server would give for enrolling a photo with these faces, if any. */
function predictRefusal([face, ...otherFaces]: Schemas['DetectedFace'][]): ApiError | undefined {
  if (!face) {
    return { errorCode: 'NO_FACE' };
  }
  if (otherFaces.length > 0) {
    return { errorCode: 'MULTIPLE_FACES' };
  }
  return face.isTooSmall ? { errorCode: 'FACE_TOO_SMALL' } : undefined;
}

/** Detects the faces of `photo`. `candidate` is set when the photo can be enrolled. */
export function useFaceDetection(photo: LocalImage | undefined) {
  const query = useDetectFacesQuery(photo?.uri ?? skipToken);
  const detection = query.currentData;
  const face = detection?.faces[0];
  const refusal = detection && predictRefusal(detection.faces);
  const hasRequestFailed = query.isError && !detection;

  return {
    detection,
    candidate:
      photo && face && !refusal ? { ...face, photo, imageSize: detection.imageSize } : undefined,
    isDetecting: query.isFetching && !detection,
    detectionError: hasRequestFailed ? toApiError(query.error) : refusal,
    retryDetection: query.refetch,
  };
}
