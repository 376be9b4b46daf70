import {
  useShareDocumentMutation,
  type DocumentRequest,
} from '../api/campaignDocuments';
import type { Campaign } from '../api/types';
import { Button, type ButtonProps } from './Button';
import { useErrorToast } from './useErrorToast';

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
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useShareDocumentMutation(campaign);
  return (
    <Button
      icon="share-outline"
      {...props}
      loading={isPending}
      onPress={() =>
        mutate(document, {
          onError: showErrorToast,
        })
      }
    />
  );
}
