import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useServices } from '../../services/ServicesContext';

/** Replaces the navigator after a render error. Restarting keeps the session and the cache. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('errors');
  const { crashReports, splash } = useServices();

  useEffect(() => {
    crashReports.recordError(
      error instanceof Error ? error : new Error(String(error)),
    );
    // The navigator hides the splash, and may never have mounted.
    void splash.hideSplash();
  }, [error, crashReports, splash]);

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{
          label: t('crashAction'),
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
