import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nProvider } from '../../libs/i18n';
import { ToastProvider } from '../Toast';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nProvider language="en" deviceLocale="en-US">
      <ToastProvider>{children}</ToastProvider>
    </I18nProvider>
  );
}

/** Renders an element in English, in the default theme. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
