import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NetworkError } from '../api/errors';
import { useErrorMessages } from '../api/useErrorMessages';
import { useIsOnline } from '../api/useIsOnline';
import { spacing } from '../libs/theme';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<
    UseQueryResult<Data>,
    'data' | 'error' | 'isFetching' | 'refetch'
  >;
  skeleton?: ReactNode;
  /** Adds the screen margin to all but `children`, for a `Screen` that is not padded. */
  inset?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's skeleton, its error with Retry, or its data under a notice if it is outdated. */
export function QueryState<Data>({
  query: { data, error, isFetching, refetch },
  skeleton = <SkeletonList />,
  inset = false,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation(['errors', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const isOnline = useIsOnline();
  const retry = () => void refetch();

  if (data === undefined) {
    return (
      <View
        style={[
          styles.placeholder,
          !error && styles.clipped,
          inset && styles.inset,
        ]}
      >
        {error ? (
          <ErrorState
            offline={error instanceof NetworkError && !isOnline}
            message={isOnline ? getErrorMessage(error) : undefined}
            retrying={isFetching}
            onRetry={retry}
          />
        ) : (
          skeleton
        )}
      </View>
    );
  }

  return (
    <>
      {(error || !isOnline) && (
        <Banner
          icon="cloud-offline-outline"
          message={t(isOnline ? 'outdatedData' : 'offlineData')}
          action={
            isOnline ? { label: t('common:retry'), onPress: retry } : undefined
          }
          style={inset && styles.inset}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: spacing.lg },
  clipped: { flexShrink: 1, overflow: 'hidden' },
  inset: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
