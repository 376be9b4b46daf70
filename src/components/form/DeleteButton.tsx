import { useState } from 'react';
import { ActionDialog } from '../ActionDialog';
import { Button } from '../Button';

interface DeleteButtonProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  action(): Promise<unknown>;
}

/** The destructive action at the foot of an editor, with its confirmation. */
export function DeleteButton({ label, ...dialogProps }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          {...dialogProps}
          destructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
