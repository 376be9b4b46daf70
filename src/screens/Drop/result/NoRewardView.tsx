import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  useAnnouncement,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import type { DropOutcome, DropSession } from '../dropSession';
import { useRejectionReason } from '../useRejectionReason';

interface NoRewardViewProps {
  session: DropSession;
  outcome: Extract<DropOutcome, { type: 'rejected' | 'alreadyCompleted' }>;
}

export function NoRewardView({ session, outcome }: NoRewardViewProps) {
  const { t } = useTranslation('drop');
  const { haptics } = useServices();
  const isRejected = outcome.type === 'rejected';
  const reason = useRejectionReason(isRejected ? outcome.code : undefined);
  const title = t(`${outcome.type}.title`);

  useAnnouncement(title);
  useEffect(() => {
    if (isRejected) {
      haptics.triggerFeedback('error');
    }
  }, [haptics, isRejected]);

  return (
    <Screen
      header={<Header title={session.drop.title} onClose={session.close} />}
      footer={<Button label={t('backToMap')} onPress={session.close} />}
    >
      <EmptyState
        illustration={isRejected ? 'error' : 'success'}
        title={title}
        message={isRejected ? reason : t('alreadyCompleted.message')}
      />
    </Screen>
  );
}
