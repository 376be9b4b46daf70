import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareService } from '../services/share.service';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  // With the default `failOnCancel`, dismissing the sheet rejects.
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
}

export const shareService: ShareService = {
  shareText: message => openShareSheet({ message }),
  shareFile: (file, message) =>
    openShareSheet({
      url: file.uri,
      type: file.mimeType,
      ...(message ? { message } : {}),
    }),
};
