import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInEmailMutation } from '../../api/signIn';
import { Button, useErrorToast, useToast } from '../../components';

const COOLDOWN_MS = 30_000;

interface ResendButtonProps {
  email: string;
  onResent(): void;
}

/** Waits between emails, because each one replaces the code that may be on its way. */
export function ResendButton({ email, onResent }: ResendButtonProps) {
  const { t } = useTranslation('welcome');
  const showErrorToast = useErrorToast();
  const { showToast } = useToast();
  const requestEmail = useRequestSignInEmailMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [elapsedMs, setElapsedMs] = useState(0);
  const seconds = Math.ceil((COOLDOWN_MS - elapsedMs) / 1000);
  const isCoolingDown = seconds > 0;

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setInterval(() => setElapsedMs(Date.now() - sentAt), 1000);
      return () => clearInterval(timer);
    }
  }, [isCoolingDown, sentAt]);

  function resendEmail() {
    requestEmail.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        setElapsedMs(0);
        showToast(t('code.resent'));
        onResent();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Button
      label={isCoolingDown ? t('code.resendIn', { seconds }) : t('code.resend')}
      variant="text"
      disabled={isCoolingDown}
      loading={requestEmail.isPending}
      onPress={resendEmail}
    />
  );
}
