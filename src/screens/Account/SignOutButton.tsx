import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/signIn';
import { Banner, Button, ConfirmDialog } from '../../components';
import { useCompletionQueue } from '../../stores/useCompletionQueue';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const queuedCount = useCompletionQueue().pending.length;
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
        destructive={queuedCount > 0}
        onCancel={() => setIsConfirming(false)}
      >
        {queuedCount > 0 && (
          <Banner
            tone="accent"
            icon="cloud-upload-outline"
            title={t('signOut.queued', { count: queuedCount })}
            message={t('signOut.queuedMessage')}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
