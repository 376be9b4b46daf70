import type { LocalFile } from '../services/files.service';
import { useApi } from './ApiContext';
import { useUploadMediaMutation } from './media';

/** Returns a function that uploads a shared photo and attaches it to the player's invitation. */
export function useStoreMomentPhoto(campaignId: string) {
  const api = useApi();
  const { mutateAsync: uploadMedia } = useUploadMediaMutation();

  return async (file: LocalFile) => {
    const { url } = await uploadMedia({ file, purpose: 'moment' });
    await api.POST('/referrals', { body: { campaignId, momentPhotoUrl: url } });
  };
}
