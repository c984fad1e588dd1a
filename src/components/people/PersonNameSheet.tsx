import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { hasErrorCode } from '../../services/api/apiError';
import { useCreatePersonMutation, useRenamePersonMutation } from '../../store/api/peopleApi';
import type { Person } from '../../types/api';
import { personSchema } from '../../utils/formSchemas';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { FormField } from '../FormField';
import { RequestErrorNotice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { ServerButton } from '../ServerButton';

interface PersonNameSheetProps {
  /** The person to rename. Without one, the sheet creates a person. */
  person?: Person;
  isOpen: boolean;
  onClose(): void;
  /** Called after the sheet has left the screen. */
  onSaved(person: Person): void;
}

const isNameTaken = (error: unknown) => hasErrorCode(error, 'NAME_TAKEN');

/** A tap on the backdrop keeps the typed name for the next opening; Cancel discards it. */
export function PersonNameSheet({ person, isOpen, onClose, onSaved }: PersonNameSheetProps) {
  const [createPerson, creation] = useCreatePersonMutation();
  const [renamePerson, renaming] = useRenamePersonMutation();
  const mutation = person ? renaming : creation;
  const sendIdempotentRequest = useIdempotencyKey();
  const { closeAndDeferAction, runDeferredAction } = useDeferredAction(onClose);
  const form = useSchemaForm({
    schema: personSchema,
    defaultValues: { name: person?.name ?? '' },
    onSubmit: saveName,
  });

  async function saveName({ name }: { name: string }) {
    const { data, error } = person
      ? await renamePerson({ personId: person.id, name })
      : await sendIdempotentRequest(createPerson, { name });
    if (data) {
      closeAndDeferAction(() => {
        form.reset({ name: person ? data.name : '' });
        onSaved(data);
      });
    } else if (isNameTaken(error)) {
      form.setRequestError('name', error);
    }
  }

  function discardName() {
    form.reset();
    mutation.reset();
    onClose();
  }

  return (
    <BottomSheet
      title={person ? 'Rename' : 'Add a person'}
      isOpen={isOpen}
      isBusy={form.isSubmitting}
      onOpened={() => form.setFocus('name')}
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {!isNameTaken(mutation.error) && <RequestErrorNotice error={mutation.error} />}
      <OfflineBanner isInline />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={discardName}
          isDisabled={form.isSubmitting}
        />
        <ServerButton
          label={person ? 'Save' : 'Continue'}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
