import { Toast } from 'toastify-react-native';
import { isAbortError } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';

const FAILURE_VISIBILITY_MS = 5000;

export function showConfirmationToast(title: string): void {
  Toast.show({ type: 'success', text1: title });
}

export function showFailureToast(title: string, advice?: string): void {
  Toast.show({ type: 'error', text1: title, text2: advice, visibilityTime: FAILURE_VISIBILITY_MS });
}

export function showRequestErrorToast(error: unknown): void {
  if (isAbortError(error)) {
    return;
  }
  const { title, advice } = getErrorMessage(error);
  showFailureToast(title, advice);
}
