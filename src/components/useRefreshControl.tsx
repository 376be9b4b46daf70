import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../libs/theme';

/** Returns a themed `refreshControl` that spins until the promise returned by `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.elevated}
      />
    )
  );
}
