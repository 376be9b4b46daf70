import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n';
import { createDateFormatters } from './dates';
import { createNumberFormatters } from './numbers';
import { createWordFormatters } from './words';

/** Returns formatters whose words follow the app language and whose conventions follow the device region. */
export function useFormat() {
  const { t } = useTranslation();
  const locale = useLocale();

  return useMemo(
    () => ({
      ...createNumberFormatters(locale.deviceLocale),
      ...createDateFormatters(locale),
      ...createWordFormatters(t),
    }),
    [locale, t],
  );
}
