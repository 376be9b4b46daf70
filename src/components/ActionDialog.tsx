import { useErrorMessages } from '../api/useErrorMessages';
import { ConfirmDialog } from './ConfirmDialog';
import { useAsyncAction } from './useAsyncAction';

interface ActionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** If it rejects, the dialog stays open and shows the error. */
  action(): Promise<unknown>;
  /** The user cancelled, or `action` succeeded. */
  onClose(): void;
}

/** Confirms a request and shows its progress and failure. It is open while mounted. */
export function ActionDialog({ action, onClose, ...props }: ActionDialogProps) {
  const { getErrorMessage } = useErrorMessages();
  const { run, isRunning, error } = useAsyncAction(() =>
    action().then(onClose),
  );

  return (
    <ConfirmDialog
      {...props}
      visible
      loading={isRunning}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={run}
      onCancel={onClose}
    />
  );
}
