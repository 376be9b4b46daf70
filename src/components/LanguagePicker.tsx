import { useTranslation } from 'react-i18next';
import { languages, type Language } from '../libs/i18n';
import { SegmentedControl } from './SegmentedControl';

interface LanguagePickerProps {
  value: Language;
  onChange(language: Language): void;
}

/** Chooses the language of a document, apart from the app's. */
export function LanguagePicker(props: LanguagePickerProps) {
  const { t } = useTranslation('account');
  return (
    <SegmentedControl
      {...props}
      label={t('language')}
      options={languages.map(value => ({
        value,
        label: t(`languageNames.${value}`),
      }))}
    />
  );
}
