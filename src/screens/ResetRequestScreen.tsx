import { AuthLayout } from '../components/auth/AuthLayout';
import { EmailField } from '../components/auth/EmailField';
import { RequestErrorNotice } from '../components/Notice';
import { ServerButton } from '../components/ServerButton';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useRequestPasswordResetMutation } from '../store/api/accountApi';
import type { StackScreenProps } from '../types/navigation';
import { resetRequestSchema } from '../utils/formSchemas';

export function ResetRequestScreen({ navigation, route }: StackScreenProps<'ResetRequest'>) {
  const [requestPasswordReset, { error }] = useRequestPasswordResetMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      const result = await requestPasswordReset({ email });
      if (!result.error) {
        navigation.navigate('ResetConfirm', { email });
      }
    },
  });

  return (
    <AuthLayout title="Reset your password" subtitle="We’ll email you a code to set a new one.">
      <EmailField
        autoFocus
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={error} />
      <ServerButton label="Send code" onPress={submitForm} isLoading={isSubmitting} />
    </AuthLayout>
  );
}
