import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { CenteredDialog, type CenteredDialogProps } from './CenteredDialog';
import { RequestErrorNotice } from './Notice';
import { ServerButton } from './ServerButton';

interface ConfirmDialogProps extends CenteredDialogProps {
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
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <CenteredDialog {...dialogProps} isBusy={isLoading} onClose={onClose}>
      {children}
      <RequestErrorNotice error={error} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} isDisabled={isLoading} />
        <ServerButton label={confirmLabel} onPress={onConfirm} isLoading={isLoading} />
      </ButtonRow>
    </CenteredDialog>
  );
}
