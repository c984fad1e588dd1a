import { AuthLayout } from '../components/auth/AuthLayout';
import { EmailField } from '../components/auth/EmailField';
import { PasswordField } from '../components/auth/PasswordField';
import { Button } from '../components/Button';
import { RequestErrorNotice } from '../components/Notice';
import { ServerButton } from '../components/ServerButton';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useLogInMutation } from '../store/api/accountApi';
import type { StackScreenProps } from '../types/navigation';
import { signInSchema } from '../utils/formSchemas';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const [logIn, { error }] = useLogInMutation();
  const { control, getValues, setFocus, submitForm, isSubmitting } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: logIn,
  });

  return (
    <AuthLayout
      isInitialRoute
      title="Sign in to Likeness"
      subtitle="Only you can see the people you enrol."
      secondaryAction={
        <Button
          variant="secondary"
          label="Create an account"
          onPress={() => navigation.navigate('Register')}
        />
      }
    >
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={error} />
      <ServerButton label="Sign in" onPress={submitForm} isLoading={isSubmitting} />
      <Button
        variant="link"
        label="Forgot password?"
        onPress={() => navigation.navigate('ResetRequest', { email: getValues('email') })}
      />
    </AuthLayout>
  );
}
