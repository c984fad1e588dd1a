import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useDeletePersonMutation } from '../../store/api/peopleApi';
import type { Person } from '../../types/api';
import { showConfirmationToast } from '../../utils/toasts';
import { ConfirmDialog } from '../ConfirmDialog';
import { ServerButton } from '../ServerButton';

export function DeletePersonButton({ person }: { person: Person }) {
  const navigation = useStackNavigation();
  const [deletePerson, { isLoading, error, reset }] = useDeletePersonMutation();
  const dialog = useDisclosure();
  const { closeThenRun, runDeferredAction } = useDeferredAction(dialog.close);

  function openDialog() {
    reset();
    dialog.open();
  }

  async function confirmDeletion() {
    const result = await deletePerson(person.id);
    if (!result.error) {
      // Other screens in the stack can hold this person or a photo of them.
      closeThenRun(() => {
        navigation.popToTop();
        showConfirmationToast('Person deleted');
      });
    }
  }

  return (
    <>
      <ServerButton variant="secondary" icon="trash-2" label="Delete Person" onPress={openDialog} />
      <ConfirmDialog
        title={`Delete ${person.name}?`}
        message="This removes their photos and face data, their name from History, and the photos of every check that matched them. It can’t be undone."
        confirmLabel="Delete"
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        onClosed={runDeferredAction}
        onConfirm={confirmDeletion}
        isLoading={isLoading}
        error={error}
      />
    </>
  );
}
