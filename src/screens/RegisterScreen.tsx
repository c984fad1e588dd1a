import { AuthLayout } from '../components/auth/AuthLayout';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { RequestErrorNotice } from '../components/Notice';
import { ServerButton } from '../components/ServerButton';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useRegisterAccountMutation } from '../store/api/accountApi';
import { registerSchema } from '../utils/formSchemas';

export function RegisterScreen() {
  const [registerAccount, { error }] = useRegisterAccountMutation();
  const { control, setFocus, submitForm, isSubmitting } = useSchemaForm({
    schema: registerSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: registerAccount,
  });

  return (
    <AuthLayout title="Create your account" subtitle="Your people and photos stay private.">
      <EmailField
        autoFocus
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={error} />
      <ServerButton label="Create account" onPress={submitForm} isLoading={isSubmitting} />
    </AuthLayout>
  );
}
