import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components';

/** Asks before the screen closes while `hasUnsentAnswers`. */
export function LeaveQuizDialog({
  hasUnsentAnswers,
}: {
  hasUnsentAnswers: boolean;
}) {
  const { t } = useTranslation('drop');
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsentAnswers, ({ data }) => setAction(data.action));

  function leaveQuiz() {
    setAction(null);
    if (action) {
      navigation.dispatch(action);
    }
  }

  return (
    <ConfirmDialog
      visible={action !== null}
      destructive
      title={t('quiz.leave.title')}
      message={t('quiz.leave.message')}
      confirmLabel={t('quiz.leave.confirm')}
      cancelLabel={t('quiz.leave.cancel')}
      onConfirm={leaveQuiz}
      onCancel={() => setAction(null)}
    />
  );
}
