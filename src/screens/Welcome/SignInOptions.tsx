import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useIdentityProvidersQuery,
  useProviderSignInMutation,
  type IdentityProvider,
} from '../../api/signIn';
import { useErrorMessages } from '../../api/useErrorMessages';
import { Banner, Button } from '../../components';
import { spacing } from '../../libs/theme';

const PROVIDERS: IdentityProvider[] = ['apple', 'google'];

export function SignInOptions({ onChooseEmail }: { onChooseEmail(): void }) {
  const { t } = useTranslation(['welcome', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const providersQuery = useIdentityProvidersQuery();
  const signIn = useProviderSignInMutation();
  const error = signIn.error ?? providersQuery.error;

  function retry() {
    if (signIn.isError) {
      signIn.mutate(signIn.variables);
    } else {
      void providersQuery.refetch();
    }
  }

  return (
    <View style={styles.options}>
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      <Button
        label={t('continueWith.email')}
        icon="mail"
        onPress={onChooseEmail}
      />
      {PROVIDERS.filter(provider => providersQuery.data?.[provider]).map(
        provider => (
          <Button
            key={provider}
            label={t(`continueWith.${provider}`)}
            icon={`logo-${provider}`}
            variant={provider === 'apple' ? 'inverse' : 'secondary'}
            loading={signIn.isPending && signIn.variables === provider}
            disabled={signIn.isPending && signIn.variables !== provider}
            onPress={() => signIn.mutate(provider)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
