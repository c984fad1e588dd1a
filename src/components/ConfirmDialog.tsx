import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { CenteredDialog, type CenteredDialogProps } from './CenteredDialog';
import { RequestErrorNotice } from './Notice';
import { OfflineBanner } from './OfflineBanner';
import { ServerButton } from './ServerButton';

interface ConfirmDialogProps extends Omit<CenteredDialogProps, 'footer'> {
  confirmLabel: string;
  onConfirm(): void;
  isLoading: boolean;
  /** The failure of the confirmed request. */
  error?: unknown;
}

/** Asks before a request is sent, and stays open to show its progress and failure. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  isLoading,
  error,
  onClose,
  ...dialogProps
}: ConfirmDialogProps) {
  const isOnline = useIsOnline();
  const footer = (
    <>
      {isOnline ? <RequestErrorNotice error={error} /> : <OfflineBanner isInline />}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} isDisabled={isLoading} />
        <ServerButton label={confirmLabel} onPress={onConfirm} isLoading={isLoading} />
      </ButtonRow>
    </>
  );
  return <CenteredDialog {...dialogProps} footer={footer} isBusy={isLoading} onClose={onClose} />;
}
