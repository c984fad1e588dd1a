import { useStackNavigation } from '../navigation/useStackNavigation';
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

  const dialogProps = {
    confirmLabel: 'Delete',
    isOpen: dialog.isOpen,
    onClose: dialog.close,
    onClosed: runDeferredAction,
    onConfirm: confirmDeletion,
    isLoading: mutation.isLoading,
    error: mutation.error,
  };
  return { openDialog, dialogProps };
}
