import { useTranslation } from 'react-i18next';
import { useCompletionQueue } from '../stores/useCompletionQueue';
import { Badge } from './Badge';

/** Shows the coins of queued completions, which cannot be spent yet. */
export function PendingCoinsNote({ campaignId }: { campaignId: string }) {
  const { t } = useTranslation('prizes');
  const { pendingCoins } = useCompletionQueue(campaignId);
  return pendingCoins > 0 ? (
    <Badge
      tone="accent"
      icon="cloud-upload-outline"
      label={t('pendingCoins', { count: pendingCoins })}
    />
  ) : null;
}
