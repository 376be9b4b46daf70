import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';

/** Asks before the screen closes while `hasUnsentAnswers`. */
export function LeaveQuizDialog({
  hasUnsentAnswers,
}: {
  hasUnsentAnswers: boolean;
}) {
  const { t } = useTranslation('drop');
  const { isConfirming, confirmLeaving, cancelLeaving } =
    useLeaveGuard(hasUnsentAnswers);

  return (
    <ConfirmDialog
      visible={isConfirming}
      destructive
      title={t('quiz.leave.title')}
      message={t('quiz.leave.message')}
      confirmLabel={t('quiz.leave.confirm')}
      cancelLabel={t('quiz.leave.cancel')}
      onConfirm={confirmLeaving}
      onCancel={cancelLeaving}
    />
  );
}
