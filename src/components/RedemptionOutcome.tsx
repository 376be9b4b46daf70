import { useTranslation } from 'react-i18next';
import type { Redemption } from '../api/types';
import { useFormat } from '../libs/format';
import { InfoRow } from './InfoRow';

interface RedemptionOutcomeProps {
  redemption: Redemption;
  status: Redemption['status'];
}

/** One line with a redemption's deadline, its handover time or its refund. */
export function RedemptionOutcome({
  redemption,
  status,
}: RedemptionOutcomeProps) {
  const { t } = useTranslation('prizes');
  const { formatDateTime } = useFormat();
  const { fulfilledAt, expiresAt, timeZone, cost } = redemption;

  if (status === 'expired') {
    return (
      <InfoRow
        icon="arrow-undo-outline"
        text={t('refunded', { count: cost })}
      />
    );
  }
  if (fulfilledAt) {
    const dateTime = formatDateTime(fulfilledAt, timeZone);
    return (
      <InfoRow
        icon="checkmark-circle-outline"
        text={t('fulfilledAt', { dateTime })}
      />
    );
  }
  const dateTime = formatDateTime(expiresAt, timeZone);
  return <InfoRow icon="time-outline" text={t('validUntil', { dateTime })} />;
}
