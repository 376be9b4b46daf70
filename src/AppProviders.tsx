import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiProvider } from './api/ApiContext';
import { ToastProvider } from './components';
import { I18nProvider } from './libs/i18n';
import { ThemeProvider } from './libs/theme';
import type { Services } from './services/services';
import { ServicesProvider, useServices } from './services/ServicesContext';
import type { Stores } from './stores/stores';
import { StoresProvider } from './stores/StoresContext';
import { useSettings } from './stores/useSettings';

function AppearanceProviders({ children }: PropsWithChildren) {
  const { config } = useServices();
  const { theme, locale } = useSettings();

  return (
    <SafeAreaProvider>
      <ThemeProvider name={theme}>
        <I18nProvider language={locale} deviceLocale={config.localeTag}>
          <ToastProvider>{children}</ToastProvider>
        </I18nProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** The providers that stay mounted when the user changes. */
export function AppProviders({
  services,
  stores,
  children,
}: PropsWithChildren<{ services: Services; stores: Stores }>) {
  return (
    <ServicesProvider services={services}>
      <StoresProvider stores={stores}>
        <ApiProvider>
          <AppearanceProviders>{children}</AppearanceProviders>
        </ApiProvider>
      </StoresProvider>
    </ServicesProvider>
  );
}
