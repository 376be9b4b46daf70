import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  /** Attributes the failure to the connection. */
  offline?: boolean;
  retrying?: boolean;
}

/** The state of a screen whose data failed to load, with a Retry button. */
export function ErrorState({
  onRetry,
  title,
  message,
  offline,
  retrying,
}: ErrorStateProps) {
  const { t } = useTranslation();
  const keyPrefix = offline ? 'offlineState' : 'errorState';

  return (
    <EmptyState
      illustration={offline ? 'offline' : 'error'}
      title={title ?? t(`${keyPrefix}.title`)}
      message={message ?? t(`${keyPrefix}.message`)}
      action={{
        label: t('retry'),
        icon: 'refresh',
        loading: retrying,
        onPress: onRetry,
      }}
    />
  );
}
