import { isQueueableKind } from '../../libs/rules/dropKinds';
import type { ScreenProps } from '../../navigation/types';
import { DropPlayer } from './DropPlayer';
import { useInRangeFix } from './useInRangeFix';
import { useOnlineCompletion } from './useOnlineCompletion';
import { useQueuedCompletion } from './useQueuedCompletion';

export function DropScreen({ route, navigation }: ScreenProps<'Drop'>) {
  const { drop } = route.params;
  const fix = useInRangeFix(drop, route.params.fix);
  const queuedCompletion = useQueuedCompletion(drop, fix);
  const onlineCompletion = useOnlineCompletion(drop, fix);

  return (
    <DropPlayer
      session={{
        ...(isQueueableKind(drop.kind) ? queuedCompletion : onlineCompletion),
        drop,
        campaignId: drop.campaignId,
        close: navigation.goBack,
      }}
    />
  );
}
