import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useOpenLegalPage } from '../../components';

export function LegalNotice() {
  const { t } = useTranslation('welcome');
  const openLegalPage = useOpenLegalPage();

  const renderLink = (page: 'terms' | 'privacy') => (
    <Text
      role="link"
      variant="footnote"
      color="textSecondary"
      style={styles.link}
      onPress={() => openLegalPage(page)}
    />
  );

  return (
    <Text variant="footnote" color="textSecondary" align="center">
      <Trans
        t={t}
        i18nKey="legalNotice"
        components={{
          terms: renderLink('terms'),
          privacy: renderLink('privacy'),
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
