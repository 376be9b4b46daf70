import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { IconButton } from '../../src/components';
import type { Coordinates } from '../../src/libs/geo/coordinates';
import { I18nProvider } from '../../src/libs/i18n';
import type { Services } from '../../src/services/services';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { useWalk } from '../panel/useWalk';
import { DevMenu } from './DevMenu';

interface DevAppProps {
  services: Services;
  simulatedDevice: FakeDevice;
}

/** The app with a floating button that opens test logins and the simulated walk. */
export function DevApp({ services, simulatedDevice }: DevAppProps) {
  const [mountCount, setMountCount] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const walkTo = useWalk(simulatedDevice);

  function handleSessionChange() {
    setMountCount(count => count + 1);
    setIsMenuOpen(false);
  }

  function handleDestinationChange(destination: Coordinates | null) {
    walkTo(destination ?? undefined);
    if (!destination) {
      simulatedDevice.update({ position: null });
    }
    setIsMenuOpen(false);
  }

  return (
    <SafeAreaProvider>
      <App key={mountCount} services={services} />
      <I18nProvider language="en" deviceLocale="en-US">
        <IconButton
          icon="construct"
          label="Development menu"
          variant="floating"
          style={styles.button}
          onPress={() => setIsMenuOpen(true)}
        />
        {isMenuOpen ? (
          <DevMenu
            services={services}
            onSessionChange={handleSessionChange}
            onDestinationChange={handleDestinationChange}
            onClose={() => setIsMenuOpen(false)}
          />
        ) : null}
      </I18nProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: 4, top: '35%', opacity: 0.7 },
});
