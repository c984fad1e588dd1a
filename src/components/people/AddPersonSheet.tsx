import { useStackNavigation } from '../../navigation/useStackNavigation';
import { PersonNameSheet } from './PersonNameSheet';

/** Asks for a name, then opens the new person. */
export function AddPersonSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const navigation = useStackNavigation();
  return (
    <PersonNameSheet
      isOpen={isOpen}
      onClose={onClose}
      onSaved={({ id }) => navigation.navigate('PersonDetail', { personId: id })}
    />
  );
}
