import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Logo, Screen, SegmentedControl, Text } from '../../components';
import { languages, useLocale } from '../../libs/i18n';
import { shadows, spacing, useTheme } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useOpenSignInLink } from '../../navigation/usePendingLinks';
import { usePreferences, useSession } from '../../stores/StoresContext';
import { HuntScene } from './HuntScene';
import { LegalNotice } from './LegalNotice';
import { MapArtwork } from './MapArtwork';
import { SignInOptions } from './SignInOptions';

const LANGUAGE_OPTIONS = languages.map(value => ({
  value,
  label: value.toUpperCase(),
}));

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['welcome', 'common', 'errors']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { language } = useLocale();
  const changeSettings = usePreferences(state => state.changeSettings);
  const pendingLink = usePreferences(state => state.pendingLink);
  const hasExpired = useSession(state => state.current.status === 'expired');
  useOpenSignInLink();

  return (
    <Screen edges={['bottom']} padded={false}>
      <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
        <MapArtwork />
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={locale => changeSettings({ locale })}
          style={[styles.languages, { backgroundColor: colors.background }]}
        />
        <HuntScene />
        <View style={styles.brand}>
          <Logo size={44} />
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.1}>
            {t('common:appName')}
          </Text>
        </View>
      </View>
      <View style={styles.content}>
        <Text style={styles.tagline}>{t('tagline')}</Text>
        {hasExpired && <Banner message={t('errors:code.unauthenticated')} />}
        {pendingLink && (
          <Banner
            tone="accent"
            icon="ticket-outline"
            message={t(`pendingLink.${pendingLink.type}`)}
          />
        )}
        <SignInOptions
          onChooseEmail={() => navigation.navigate('EmailSignIn')}
        />
        <LegalNotice />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  languages: {
    ...shadows.floating,
    width: 116,
    alignSelf: 'flex-end',
    marginRight: spacing.screen,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  tagline: { marginBottom: spacing.md },
});
