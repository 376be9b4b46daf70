import {
  useShareDocumentMutation,
  type DocumentRequest,
} from '../api/campaignDocuments';
import type { Campaign } from '../api/types';
import { useErrorMessages } from '../api/useErrorMessages';
import { Button, type ButtonProps } from './Button';
import { useToast } from './Toast';

interface ShareDocumentButtonProps extends Omit<ButtonProps, 'onPress'> {
  campaign: Campaign;
  document: DocumentRequest;
}

/** Downloads a poster, report or export, and opens the share sheet. */
export function ShareDocumentButton({
  campaign,
  document,
  ...props
}: ShareDocumentButtonProps) {
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessages();
  const { mutate, isPending } = useShareDocumentMutation(campaign);
  return (
    <Button
      icon="share-outline"
      {...props}
      loading={isPending}
      onPress={() =>
        mutate(document, {
          onError: error => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}
