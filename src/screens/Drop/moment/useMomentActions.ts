import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useToast } from '../../../components';
import type { LocalFile } from '../../../services/files.service';
import { useServices } from '../../../services/ServicesContext';

type MomentAction = 'share' | 'save';

/** Composes the view behind `photoRef` into a file, and shares or saves that file. */
export function useMomentActions(onShared: (photo: LocalFile) => void) {
  const { t } = useTranslation('drop');
  const { files, permissions, share, viewCapture } = useServices();
  const { showToast } = useToast();
  const photoRef = useRef<View>(null);
  const [runningAction, setRunningAction] = useState<MomentAction | null>(null);
  const [isLibraryBlocked, setIsLibraryBlocked] = useState(false);

  async function runAction(action: MomentAction, perform: () => Promise<void>) {
    setRunningAction(action);
    await perform().catch(() =>
      showToast(t(`moment.${action}Failed`), 'danger'),
    );
    setRunningAction(null);
  }

  const sharePhoto = (url: string) =>
    runAction('share', async () => {
      const photo = await viewCapture.captureView(photoRef);
      const result = await share.shareFile(
        photo,
        t('moment.shareMessage', { url }),
      );
      if (result === 'shared') {
        onShared(photo);
      }
    });

  const savePhoto = () =>
    runAction('save', async () => {
      const status = await permissions.requestPermission('photoLibrary');
      setIsLibraryBlocked(status === 'blocked');
      if (status === 'granted') {
        await files.savePhoto(await viewCapture.captureView(photoRef));
        showToast(t('moment.saved'));
      }
    });

  return { photoRef, runningAction, isLibraryBlocked, sharePhoto, savePhoto };
}
