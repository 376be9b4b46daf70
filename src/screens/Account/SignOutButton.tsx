import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/signIn';
import { Button, ConfirmDialog } from '../../components';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('signOut.action')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
