import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryProvider } from './api/QueryProvider';
import { AppProviders } from './AppProviders';
import { DeviceTasks } from './background/DeviceTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/services';
import { restoreStores, type Stores } from './stores/stores';

/** The launch screen stays visible until the stores are restored and the navigator is ready. */
export function App({ services }: { services: Services }) {
  const [stores, setStores] = useState<Stores>();

  useEffect(() => {
    restoreStores(services).then(setStores);
  }, [services]);

  if (!stores) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <AppProviders services={services} stores={stores}>
        <DeviceTasks />
        <QueryProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </QueryProvider>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
