import { useIsOnline } from '../hooks/useIsOnline';
import { Button, type ButtonProps } from './Button';

/** A button whose action needs the server. It is disabled while the phone is offline. */
export function ServerButton({ isDisabled, ...buttonProps }: ButtonProps) {
  const isOnline = useIsOnline();
  return <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />;
}
