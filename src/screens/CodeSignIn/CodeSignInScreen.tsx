import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError } from '../../api/errors';
import { useVerifyEmailMutation } from '../../api/signIn';
import { useErrorMessages } from '../../api/useErrorMessages';
import {
  Button,
  CodeField,
  Header,
  Screen,
  ScreenIntro,
} from '../../components';
import { CODE_LENGTH } from '../../libs/format';
import type { ScreenProps } from '../../navigation/types';
import { ResendButton } from './ResendButton';

export function CodeSignInScreen({
  route,
  navigation,
}: ScreenProps<'CodeSignIn'>) {
  const { email } = route.params;
  const { t } = useTranslation(['welcome', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const verifyEmail = useVerifyEmailMutation();
  const { error, isPending } = verifyEmail;
  const [code, setCode] = useState('');

  function changeCode(newCode: string) {
    setCode(newCode);
    if (error) {
      verifyEmail.reset();
    }
  }

  function submitCode(completeCode: string) {
    if (!isPending) {
      verifyEmail.mutate({ email, code: completeCode });
    }
  }

  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label={t(isRetryableError(error) ? 'common:retry' : 'code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScreenIntro
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <CodeField
        label={t('code.label')}
        hint={t('code.hint')}
        autoFocus
        value={code}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <ResendButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}
