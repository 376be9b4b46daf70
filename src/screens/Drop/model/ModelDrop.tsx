import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorState, Screen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { DropHeader } from '../DropHeader';
import type { DropSession } from '../dropSession';
import { DownloadProgress } from './DownloadProgress';
import { ModelStage } from './ModelStage';
import { useModelDownload } from './useModelDownload';

/** Null until the device has answered. */
function useIsArSupported() {
  const { ar } = useServices();
  const [isSupported, setIsSupported] = useState<boolean | null>(null);
  useEffect(() => {
    ar.checkSupport().then(setIsSupported);
  }, [ar]);
  return isSupported;
}

/** A collectible or a showcase: its download, and then its model. */
export function ModelDrop({ session }: { session: DropSession }) {
  const { t } = useTranslation('drop');
  const { state, retry, skip } = useModelDownload(session.drop);
  const isArSupported = useIsArSupported();
  const header = <DropHeader session={session} />;

  if (state.status === 'ready') {
    return isArSupported === null ? (
      <Screen header={header}>{null}</Screen>
    ) : (
      <ModelStage
        session={session}
        model={state.model}
        isArSupported={isArSupported}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('download.skip')} variant="text" onPress={skip} />
      }
    >
      {state.status === 'failed' ? (
        <ErrorState
          title={t('download.failedTitle')}
          message={t('download.failedMessage')}
          onRetry={retry}
        />
      ) : (
        <DownloadProgress drop={session.drop} progress={state.progress} />
      )}
    </Screen>
  );
}
