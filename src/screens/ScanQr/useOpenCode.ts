import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLookUpCodeMutation } from '../../api/campaignLookup';
import { useErrorMessages } from '../../api/useErrorMessages';
import { getLinkRoute } from '../../navigation/getLinkRoute';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';

/** Looks a code up, and replaces the scanner with the screen that it leads to. */
export function useOpenCode() {
  const { t } = useTranslation('scan');
  const { getErrorMessage } = useErrorMessages();
  const { haptics } = useServices();
  const navigation = useNavigation<ScreenProps<'ScanQr'>['navigation']>();
  const { mutate, reset, data, error, isPending } = useLookUpCodeMutation();

  function openCode(text: string) {
    mutate(text, {
      onSettled: link => {
        haptics.triggerFeedback(link ? 'success' : 'error');
        if (link) {
          navigation.replace(...getLinkRoute(link));
        }
      },
    });
  }

  function getFailureMessage() {
    if (error) {
      return getErrorMessage(error);
    }
    return data === null ? t('unknownCode') : undefined;
  }

  return {
    openCode,
    isOpening: isPending,
    failureMessage: getFailureMessage(),
    clearFailure: reset,
  };
}
