import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/account';
import { useErrorMessages } from '../../api/useErrorMessages';
import { Button, ConfirmDialog, InfoRow, useToast } from '../../components';
import { useCurrentUser } from '../../stores/StoresContext';

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessages();
  const { role } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, error, isPending } = useDeleteAccountMutation(() =>
    showToast(t('deletion.done')),
  );

  function cancelDeletion() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        label={t('deletion.action')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        loading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate()}
        onCancel={cancelDeletion}
      >
        <InfoRow icon="person-outline" text={t('deletion.personalData')} />
        <InfoRow icon="ticket-outline" text={t('deletion.prizes')} />
        {role !== 'player' && (
          <InfoRow icon="megaphone-outline" text={t('deletion.campaigns')} />
        )}
      </ConfirmDialog>
    </>
  );
}
