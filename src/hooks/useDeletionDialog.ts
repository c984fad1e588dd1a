import { useStackNavigation } from '../navigation/useStackNavigation';
import { baseApi } from '../store/api/baseApi';
import { useStoreDispatch } from '../store/hooks';
import { showConfirmationToast } from '../utils/toasts';
import { useDeferredAction } from './useDeferredAction';
import { useDisclosure } from './useDisclosure';

interface DeletionOptions {
  deleteRecord(): Promise<{ error?: unknown }>;
  mutation: { isLoading: boolean; error?: unknown; reset(): void };
  toastTitle: string;
}

/** Confirms the deletion of a screen's record, then leaves the screen. */
export function useDeletionDialog({ deleteRecord, mutation, toastTitle }: DeletionOptions) {
  const navigation = useStackNavigation();
  const dispatch = useStoreDispatch();
  const dialog = useDisclosure();
  const { closeAndDeferAction, runDeferredAction } = useDeferredAction(dialog.close);

  function openDialog() {
    mutation.reset();
    dialog.open();
  }

  async function confirmDeletion() {
    const { error } = await deleteRecord();
    if (!error) {
      // Other screens in the stack can hold the record or its photos.
      closeAndDeferAction(() => {
        navigation.popToTop();
        showConfirmationToast(toastTitle);
      });
    }
  }

  // A failed attempt can have been committed, so the screen's record is refetched.
  function closeAndRefetchRecord() {
    closeAndDeferAction(() => dispatch(baseApi.util.invalidateTags(['Person', 'Operation'])));
  }

  const dialogProps = {
    confirmLabel: 'Delete',
    isOpen: dialog.isOpen,
    onClose: mutation.error ? closeAndRefetchRecord : dialog.close,
    onClosed: runDeferredAction,
    onConfirm: confirmDeletion,
    isLoading: mutation.isLoading,
    error: mutation.error,
  };
  return { openDialog, dialogProps };
}
