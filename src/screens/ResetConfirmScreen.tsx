import { StyleSheet } from 'react-native';
import { AuthLayout } from '../components/auth/AuthLayout';
import { PasswordField } from '../components/auth/PasswordField';
import { ResendCodeButton } from '../components/auth/ResendCodeButton';
import { FormField } from '../components/FormField';
import { RequestErrorNotice } from '../components/Notice';
import { ServerButton } from '../components/ServerButton';
import { RESET_CODE_LENGTH } from '../config/limits';
import { spacing, typography } from '../config/theme';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { hasErrorCode } from '../services/api/apiError';
import { useConfirmPasswordResetMutation, useLogInMutation } from '../store/api/accountApi';
import type { StackScreenProps } from '../types/navigation';
import { resetConfirmSchema } from '../utils/formSchemas';
import { showConfirmationToast } from '../utils/toasts';

const isWrongCode = (error: unknown) => hasErrorCode(error, 'INVALID_RESET_CODE');

export function ResetConfirmScreen({ navigation, route }: StackScreenProps<'ResetConfirm'>) {
  const { email } = route.params;
  const [confirmPasswordReset, { error }] = useConfirmPasswordResetMutation();
  const [logIn] = useLogInMutation();
  const { control, setRequestError, setFocus, submitForm, isSubmitting } = useSchemaForm({
    schema: resetConfirmSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async ({ code, password }) => {
      const resetResult = await confirmPasswordReset({ email, code, password });
      if (isWrongCode(resetResult.error)) {
        setRequestError('code', resetResult.error);
      }
      if (resetResult.error) {
        return;
      }
      showConfirmationToast('Password changed');
      const loginResult = await logIn({ email, password });
      if (loginResult.error) {
        navigation.popToTop();
      }
    },
  });

  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, a ${RESET_CODE_LENGTH}-digit code is on its way. It works for 15 minutes.`}
    >
      <FormField
        autoFocus
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        style={styles.code}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submitForm}
      />
      {!isWrongCode(error) && <RequestErrorNotice error={error} />}
      <ServerButton label="Set new password" onPress={submitForm} isLoading={isSubmitting} />
      <ResendCodeButton email={email} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
