import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { hasErrorCode, isRetryableError } from '../../api/errors';
import { limits } from '../../api/limits.gen';
import { useRequestSignInEmailMutation } from '../../api/signIn';
import { useErrorMessages } from '../../api/useErrorMessages';
import {
  Banner,
  Button,
  Header,
  Screen,
  ScreenIntro,
  TextField,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';

/** Catches typing errors only; the server decides which addresses are valid. */
const formSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(limits.EmailAddress.maxLength),
    v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
  ),
});

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>) {
  const { t } = useTranslation(['welcome', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const requestEmail = useRequestSignInEmailMutation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const { error } = requestEmail;
  const isRejected = hasErrorCode(error, 'validation_failed');

  const submit = handleSubmit(({ email }) => {
    if (!requestEmail.isPending) {
      requestEmail.mutate(email, {
        onSuccess: () => navigation.navigate('CodeSignIn', { email }),
      });
    }
  });

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label={t(isRetryableError(error) ? 'common:retry' : 'email.submit')}
          loading={requestEmail.isPending}
          onPress={submit}
        />
      }
    >
      <ScreenIntro title={t('email.title')} message={t('email.message')} />
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={field.value}
        error={
          fieldState.invalid || isRejected ? t('email.invalid') : undefined
        }
        onChangeText={text => {
          field.onChange(text);
          if (error) {
            requestEmail.reset();
          }
        }}
        onSubmitEditing={() => submit()}
      />
      {error && !isRejected && (
        <Banner tone="danger" message={getErrorMessage(error)} />
      )}
    </Screen>
  );
}
