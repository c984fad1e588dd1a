import { useDeletionDialog } from '../../hooks/useDeletionDialog';
import { useDeletePersonMutation } from '../../store/api/peopleApi';
import type { Person } from '../../types/api';
import { ConfirmDialog } from '../ConfirmDialog';
import { ServerButton } from '../ServerButton';

export function DeletePersonButton({ person }: { person: Person }) {
  const [deletePerson, mutation] = useDeletePersonMutation();
  const { openDialog, dialogProps } = useDeletionDialog({
    deleteRecord: () => deletePerson(person.id),
    mutation,
    toastTitle: 'Person deleted',
  });

  return (
    <>
      <ServerButton variant="secondary" icon="trash-2" label="Delete Person" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={`Delete ${person.name}?`}
        message="This removes their photos and face data, their name from History, and the photos of every check that matched them. It can’t be undone."
      />
    </>
  );
}
