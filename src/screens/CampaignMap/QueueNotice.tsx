import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner } from '../../components';
import { useServices } from '../../services/ServicesContext';
import type { QueuedCompletion } from '../../stores/completionQueueStore';
import { useStores } from '../../stores/StoresContext';
import { useCompletionQueue } from '../../stores/useCompletionQueue';
import { useRejectionReason } from '../Drop/useRejectionReason';

interface QueueNoticeProps {
  campaignId: string;
  floating: boolean;
  /** Present while the drops on screen could not be refreshed. */
  onRetryRefresh?(): void;
}

function RejectionNotice({
  completion,
  floating,
}: {
  completion: QueuedCompletion;
  floating: boolean;
}) {
  const { t } = useTranslation(['map', 'drop']);
  const { crashReports } = useServices();
  const { remove } = useStores().completionQueue.getState();
  const reason = useRejectionReason(completion.rejectionCode);

  return (
    <Banner
      floating={floating}
      tone="danger"
      title={t('drop:rejected.title')}
      message={t('queue.rejected', { title: completion.title, reason })}
      action={{
        label: t('queue.dismiss'),
        onPress: () => remove(completion).catch(crashReports.recordError),
      }}
    />
  );
}

/** Reports the connection, the coins that wait for it, and completions that the server refused. */
export function QueueNotice({
  campaignId,
  floating,
  onRetryRefresh,
}: QueueNoticeProps) {
  const { t } = useTranslation(['map', 'errors', 'common']);
  const isOnline = useIsOnline();
  const { pendingCoins: count, rejected } = useCompletionQueue(campaignId);

  if (rejected[0]) {
    return <RejectionNotice completion={rejected[0]} floating={floating} />;
  }
  if (!isOnline) {
    return (
      <Banner
        floating={floating}
        icon="cloud-offline"
        title={t('common:offlineState.title')}
        message={
          count > 0 ? t('queue.offlineCoins', { count }) : t('queue.offline')
        }
      />
    );
  }
  if (count > 0) {
    return (
      <Banner
        floating={floating}
        icon="cloud-upload"
        message={t('queue.sending', { count })}
      />
    );
  }
  return onRetryRefresh ? (
    <Banner
      floating={floating}
      icon="cloud-offline"
      message={t('errors:outdatedData')}
      action={{ label: t('common:retry'), onPress: onRetryRefresh }}
    />
  ) : null;
}
