import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { hasErrorCode } from '../../services/api/apiError';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { deleteAccountSchema } from '../../utils/formSchemas';
import { showConfirmationToast } from '../../utils/toasts';
import { PasswordField } from '../auth/PasswordField';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';
import { SettingsRow } from './SettingsRow';

const isWrongPassword = (error: unknown) => hasErrorCode(error, 'INVALID_CREDENTIALS');

export function DeleteAccountRow() {
  const isOnline = useIsOnline();
  const dialog = useDisclosure();
  const [deleteAccount, mutation] = useDeleteAccountMutation();
  const form = useSchemaForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    onSubmit: confirmDeletion,
  });

  async function confirmDeletion(values: { password: string }) {
    const { error } = await deleteAccount(values);
    if (!error) {
      showConfirmationToast('Account deleted');
    } else if (isWrongPassword(error)) {
      form.setError('password', { message: 'Wrong password' }, { shouldFocus: true });
    }
  }

  function closeDialog() {
    form.reset();
    mutation.reset();
    dialog.close();
  }

  return (
    <>
      <SettingsRow
        icon="trash-2"
        title="Delete account"
        subtitle="Removes all your data"
        trailing={<Icon name="chevron-right" size={18} tone="tertiary" />}
        onPress={dialog.open}
        isDisabled={!isOnline}
      />
      <ConfirmDialog
        title="Delete your account?"
        message="This removes all your people, photos and history. It can’t be undone."
        confirmLabel="Delete"
        isOpen={dialog.isOpen}
        onClose={closeDialog}
        onConfirm={form.submitForm}
        isLoading={form.isSubmitting}
        error={isWrongPassword(mutation.error) ? undefined : mutation.error}
      >
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint="To confirm it’s you"
        />
      </ConfirmDialog>
    </>
  );
}
