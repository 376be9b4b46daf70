import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';
import type { Language } from './languages';

export interface LocaleSettings {
  /** The language of all words. */
  language: Language;
  /** The device's BCP 47 tag, which decides number and date conventions. */
  deviceLocale: string;
}

const LocaleContext = createContext<LocaleSettings>({
  language: 'en',
  deviceLocale: 'en-US',
});

/** Feeds `useTranslation`, `useLocale` and `useFormat`. */
export function I18nProvider({
  language,
  deviceLocale,
  children,
}: LocaleSettings & { children: ReactNode }) {
  const settings = useMemo(
    () => ({ language, deviceLocale }),
    [language, deviceLocale],
  );
  const i18n = useMemo(
    () => createI18n(language, deviceLocale),
    [language, deviceLocale],
  );

  return (
    <LocaleContext value={settings}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): LocaleSettings {
  return useContext(LocaleContext);
}
