import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser, useStores } from '../stores/StoresContext';
import { useApi } from './ApiContext';
import { readBody } from './client';

/** Downloads the user's personal data and opens the share sheet with it. */
export function useExportAccountMutation() {
  const api = useApi();
  const { files, share } = useServices();
  return useMutation({
    mutationFn: async () => {
      const data = await readBody(api.GET('/me/export'));
      const file = await files.writeTextFile({
        text: JSON.stringify(data, null, 2),
        name: 'perambo-data.json',
        mimeType: 'application/json',
      });
      await share.shareFile(file);
    },
  });
}

/** Deletion unmounts the calling screen, so `onDeleted` cannot be an option of `mutate`. */
export function useDeleteAccountMutation(onDeleted: () => void) {
  const api = useApi();
  const { crashReports } = useServices();
  const { session, completionQueue } = useStores();
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: () => api.DELETE('/me'),
    onSuccess: async () => {
      await completionQueue
        .getState()
        .deleteUserQueue(userId)
        .catch(crashReports.recordError);
      session.getState().endSession();
      onDeleted();
    },
  });
}
