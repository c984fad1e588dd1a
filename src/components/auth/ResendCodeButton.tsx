import { useEffect, useState } from 'react';
import { useRequestPasswordResetMutation } from '../../store/api/accountApi';
import { showConfirmationToast, showRequestErrorToast } from '../../utils/toasts';
import { ServerButton } from '../ServerButton';

const COOLDOWN_SECONDS = 30;

export function ResendCodeButton({ email }: { email: string }) {
  const [requestPasswordReset, { isLoading }] = useRequestPasswordResetMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    // Timers stop while the user is in their mail app, so each tick reads the clock.
    const endsAt = Date.now() + COOLDOWN_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((endsAt - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  async function resendCode() {
    const { error } = await requestPasswordReset({ email });
    if (error) {
      showRequestErrorToast(error);
      return;
    }
    showConfirmationToast('New code sent');
    setRemainingSeconds(COOLDOWN_SECONDS);
  }

  return (
    <ServerButton
      variant="link"
      label={isCoolingDown ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      onPress={resendCode}
      isDisabled={isCoolingDown}
      isLoading={isLoading}
    />
  );
}
