import { useDeletionDialog } from '../../hooks/useDeletionDialog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteOperationMutation } from '../../store/api/operationsApi';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

export function DeleteOperationButton({ operationId }: { operationId: string }) {
  const isOnline = useIsOnline();
  const [deleteOperation, mutation] = useDeleteOperationMutation();
  const { openDialog, dialogProps } = useDeletionDialog({
    deleteRecord: () => deleteOperation({ operationId }),
    mutation,
    toastTitle: 'Result deleted',
  });

  return (
    <>
      <IconButton
        icon="trash-2"
        label="Delete result"
        onPress={openDialog}
        isDisabled={!isOnline}
      />
      <ConfirmDialog
        {...dialogProps}
        title="Delete this result?"
        message="This removes it from History, with its photos. It can’t be undone."
      />
    </>
  );
}
