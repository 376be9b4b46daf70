import { useTranslation } from 'react-i18next';
import { useLocale } from '../libs/i18n';
import { useServices } from '../services/ServicesContext';
import { useToast } from './Toast';

/** Returns the function that opens a legal page in the browser, in the app's language. */
export function useOpenLegalPage() {
  const { t } = useTranslation('errors');
  const { links, config } = useServices();
  const { language } = useLocale();
  const { showToast } = useToast();

  return function openLegalPage(page: 'terms' | 'privacy') {
    links
      .openUrl(`${config.publicUrl}/${page}?lang=${language}`)
      .catch(() => showToast(t('unknown'), 'danger'));
  };
}
