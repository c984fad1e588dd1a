import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { isNotFoundError, useDeleteOperationMutation } from '../../store/api/operationsApi';
import { showConfirmationToast } from '../../utils/toasts';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

export function DeleteOperationButton({ operationId }: { operationId: string }) {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const [deleteOperation, { isLoading, error, reset }] = useDeleteOperationMutation();
  const dialog = useDisclosure();
  const { closeThenRun, runDeferredAction } = useDeferredAction(dialog.close);

  function openDialog() {
    reset();
    dialog.open();
  }

  async function confirmDeletion() {
    const result = await deleteOperation({ operationId });
    if (!result.error || isNotFoundError(result.error)) {
      // The check's own screen can be in the stack, with the photos that were just deleted.
      closeThenRun(() => {
        navigation.popToTop();
        showConfirmationToast('Result deleted');
      });
    }
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label="Delete result"
        onPress={openDialog}
        isDisabled={!isOnline}
      />
      <ConfirmDialog
        title="Delete this result?"
        message="This removes it from History, with its photos. It can’t be undone."
        confirmLabel="Delete"
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        onClosed={runDeferredAction}
        onConfirm={confirmDeletion}
        isLoading={isLoading}
        error={isNotFoundError(error) ? undefined : error}
      />
    </>
  );
}
