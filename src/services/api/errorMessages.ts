import { MAX_FACES_PER_PERSON } from '../../config/limits';
import { formatCount } from '../../utils/formatCount';
import { toApiError, type ApiError, type ApiErrorCode } from './apiError';

interface ErrorMessage {
  title: string;
  advice: string;
}

const ERROR_MESSAGES: Record<ApiErrorCode, ErrorMessage> = {
  TIMEOUT: { title: 'Server slow, retry', advice: 'The server took too long to answer.' },
  NETWORK_ERROR: {
    title: 'Can’t reach the server',
    advice: 'Check your connection and try again.',
  },
  SERVER_BUSY: { title: 'Server busy', advice: 'Try again in a moment.' },
  INTERNAL_ERROR: { title: 'Something went wrong', advice: 'That didn’t finish. Try again.' },
  VALIDATION_FAILED: { title: 'That wasn’t accepted', advice: 'Check what you entered.' },
  INVALID_RESET_CODE: {
    title: 'Wrong or expired code',
    advice: 'Check the latest email, or ask for a new code.',
  },
  UNAUTHENTICATED: { title: 'Your session has ended', advice: 'Sign in again to continue.' },
  INVALID_CREDENTIALS: { title: 'Wrong email or password', advice: 'Check both and try again.' },
  TOO_MANY_ATTEMPTS: { title: 'Too many attempts', advice: 'Try again later.' },
  NOT_FOUND: { title: 'No longer available', advice: 'It has been deleted.' },
  EMAIL_TAKEN: {
    title: 'This email already has an account',
    advice: 'Sign in, or reset your password.',
  },
  NAME_TAKEN: {
    title: 'Someone already has this name',
    advice: 'Add a surname or an initial to tell them apart.',
  },
  FACE_LIMIT_EXCEEDED: {
    title: `Limit ${MAX_FACES_PER_PERSON} images per person`,
    advice: 'Delete a photo to add another.',
  },
  PERSON_MISMATCH: {
    title: 'Is this the same person?',
    advice: 'This face doesn’t look like their other photos.',
  },
  POSSIBLE_DUPLICATE: {
    title: 'Already enrolled?',
    advice: 'This face matches someone else you enrolled.',
  },
  IMAGE_TOO_LARGE: { title: 'Photo too large', advice: 'Choose a smaller photo.' },
  INVALID_IMAGE: { title: 'Can’t read this photo', advice: 'Choose a JPEG or PNG photo.' },
  NO_FACE: { title: 'No face found', advice: 'Make sure the whole face is in view and well lit.' },
  MULTIPLE_FACES: {
    title: 'Exactly one face required',
    advice: 'Use a photo that shows this person alone.',
  },
  FACE_TOO_SMALL: { title: 'Face too small', advice: 'Take the photo from closer up.' },
  CONSENT_REQUIRED: { title: 'Consent required', advice: 'Confirm that this person has agreed.' },
};

/** Translates an `ApiError`, an axios error or any other thrown value into text for the user. */
export function getErrorMessage(error: unknown): ErrorMessage {
  const { errorCode, retryAfterSeconds } = toApiError(error);
  // A newer server can send a code that this release does not know.
  const message = ERROR_MESSAGES[errorCode] ?? ERROR_MESSAGES.INTERNAL_ERROR;
  if (errorCode === 'TOO_MANY_ATTEMPTS' && retryAfterSeconds) {
    return { ...message, advice: `Try again in ${formatDuration(retryAfterSeconds)}.` };
  }
  return message;
}

/** On enrolment, a photo with no face and a photo with several break the same rule. */
export function getEnrollmentErrorMessage(error: ApiError): ErrorMessage {
  const { title, advice } = getErrorMessage(error);
  return error.errorCode === 'NO_FACE'
    ? { title: ERROR_MESSAGES.MULTIPLE_FACES.title, advice: `${title}. ${advice}` }
    : { title, advice };
}

function formatDuration(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}
