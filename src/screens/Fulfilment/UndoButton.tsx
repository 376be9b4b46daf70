import { useTranslation } from 'react-i18next';
import { useUndoFulfilmentMutation } from '../../api/fulfilment';
import type { Redemption } from '../../api/types';
import { Button, useErrorToast } from '../../components';
import { useCurrentUser } from '../../stores/StoresContext';
import { useServerTime } from '../../stores/useServerTime';

function formatCountdown(secondCount: number) {
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

interface UndoButtonProps {
  redemption: Redemption;
  onUndone(redemption: Redemption): void;
}

/** Offered only for the user's own handover: undoing another desk's would give the prize twice. */
export function UndoButton({ redemption, onUndone }: UndoButtonProps) {
  const { t } = useTranslation('matchday');
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useUndoFulfilmentMutation();
  const user = useCurrentUser();
  const now = useServerTime(1000);
  const { code, desk, fulfilledAt } = redemption;

  if (!fulfilledAt || !desk?.undoableUntil || desk.fulfilledById !== user.id) {
    return null;
  }
  // `now` can trail the server, which must not lengthen the countdown.
  const remainingMs =
    Date.parse(desk.undoableUntil) - Math.max(now, Date.parse(fulfilledAt));
  if (remainingMs <= 0) {
    return null;
  }
  return (
    <Button
      label={t('desk.undoCountdown', {
        time: formatCountdown(Math.ceil(remainingMs / 1000)),
      })}
      icon="arrow-undo"
      variant="text"
      compact
      loading={isPending}
      onPress={() =>
        mutate(code, {
          onSuccess: () => onUndone(redemption),
          onError: showErrorToast,
        })
      }
    />
  );
}
