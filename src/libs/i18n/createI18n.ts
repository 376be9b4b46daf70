// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import type { Language } from './languages';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Creates an initialized instance whose `{{value, number}}` placeholders follow `deviceLocale`. */
export function createI18n(language: Language, deviceLocale: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, pt },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  const numberFormat = new Intl.NumberFormat(deviceLocale);
  instance.services.formatter?.add('number', value =>
    numberFormat.format(value),
  );
  return instance;
}
