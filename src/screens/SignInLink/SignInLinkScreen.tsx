import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { isRetryableError } from '../../api/errors';
import { useVerifyEmailMutation } from '../../api/signIn';
import { useErrorMessages } from '../../api/useErrorMessages';
import { EmptyState, ErrorState, Header, Screen } from '../../components';
import { useTheme } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/types';
import { useOptionalUser } from '../../stores/StoresContext';

/** Signs in with a mailed link. A user who is signed in is asked first. */
export function SignInLinkScreen({
  route,
  navigation,
}: ScreenProps<'SignInLink'>) {
  const { token } = route.params;
  const { t } = useTranslation(['welcome', 'common']);
  const { colors } = useTheme();
  const { getErrorMessage } = useErrorMessages();
  const user = useOptionalUser();
  const isSignedIn = user !== null;
  const { mutate, reset, error, isPending } = useVerifyEmailMutation();

  useEffect(() => {
    if (isSignedIn) {
      reset();
    } else {
      mutate({ token });
    }
  }, [token, isSignedIn, mutate, reset]);

  function verifyLink() {
    // Another user's session replaces the navigator; the same user's does not.
    mutate({ token }, { onSuccess: () => isSignedIn && navigation.goBack() });
  }

  function requestNewLink() {
    navigation.popTo('EmailSignIn');
  }

  function renderContent() {
    if (isRetryableError(error)) {
      return (
        <ErrorState
          offline
          title={t('link.failedTitle')}
          message={getErrorMessage(error)}
          onRetry={verifyLink}
        />
      );
    }
    if (error) {
      return (
        <EmptyState
          illustration="mail"
          title={t('link.expiredTitle')}
          message={t('link.expiredMessage')}
          action={
            user
              ? { label: t('link.stay'), onPress: navigation.goBack }
              : { label: t('link.requestNew'), onPress: requestNewLink }
          }
        />
      );
    }
    if (user) {
      return (
        <EmptyState
          illustration="team"
          title={t('link.switchTitle')}
          message={t('link.switchMessage', { email: user.email })}
          action={{ label: t('link.stay'), onPress: navigation.goBack }}
          secondaryAction={{
            label: t('link.switch'),
            loading: isPending,
            onPress: verifyLink,
          }}
        />
      );
    }
    return (
      <EmptyState illustration="mail" title={t('link.verifying')}>
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accentText}
        />
      </EmptyState>
    );
  }

  return (
    <Screen header={<Header onClose={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
