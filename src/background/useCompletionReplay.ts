import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/errors';
import {
  useDeliverCompletionMutation,
  useIsFirstAttemptRunning,
  type Delivery,
} from '../api/queuedCompletions';
import { useIsOnline } from '../api/useIsOnline';
import { useToast } from '../components';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from '../services/useIsAppActive';
import { useStores } from '../stores/StoresContext';
import { useCompletionQueue } from '../stores/useCompletionQueue';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each pass. The random factor keeps a crowd from replaying in step. */
export function computeReplayDelayMs(passCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** passCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** A 5xx can concern one drop alone. No answer, a 429 or a 401 would meet every completion. */
function shouldEndPass(delivery: Delivery) {
  return (
    delivery.type === 'deferred' &&
    !(delivery.error instanceof ApiError && delivery.error.status >= 500)
  );
}

function useDeliveryToast() {
  const { t } = useTranslation('drop');
  const { showToast } = useToast();
  const navigation = useNavigation();

  return (deliveries: Delivery[]) => {
    const routeName = navigation.getState()?.routes.at(-1)?.name;
    const isRejected = deliveries.some(({ type }) => type === 'rejected');
    const coins = deliveries.reduce(
      (total, item) => total + (item.type === 'awarded' ? item.coins : 0),
      0,
    );
    // The map keeps a notice of each rejection, which a toast would cover.
    if (isRejected && routeName !== 'CampaignMap' && routeName !== 'Drop') {
      showToast(t('rejected.title'), 'danger');
    } else if (!isRejected && coins > 0) {
      showToast(t('coinsAdded', { count: coins }));
    }
  };
}

/** Sends the user's queued completions on start, on reconnect and on return to the foreground. */
export function useCompletionReplay(): void {
  const { crashReports } = useServices();
  const { completionQueue } = useStores();
  const { pending } = useCompletionQueue();
  const { mutateAsync: deliver } = useDeliverCompletionMutation('queued');
  const showDeliveryToast = useDeliveryToast();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isFirstAttemptRunning = useIsFirstAttemptRunning();
  const shouldReplay =
    pending.length > 0 && isOnline && isAppActive && !isFirstAttemptRunning;

  // Storage can be unreadable at launch, for example while the phone is locked.
  useEffect(() => {
    if (isAppActive) {
      completionQueue.getState().load().catch(crashReports.recordError);
    }
  }, [completionQueue, crashReports, isAppActive]);

  const replayPending = useEffectEvent(async (signal: AbortSignal) => {
    const deliveries: Delivery[] = [];
    for (const completion of pending) {
      const delivery = await deliver(completion);
      deliveries.push(delivery);
      if (signal.aborted || shouldEndPass(delivery)) {
        break;
      }
    }
    showDeliveryToast(deliveries);
  });

  useEffect(() => {
    if (!shouldReplay) {
      return;
    }
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    function schedulePass(passCount: number) {
      timer = setTimeout(async () => {
        await replayPending(controller.signal);
        if (!controller.signal.aborted) {
          schedulePass(passCount + 1);
        }
      }, computeReplayDelayMs(passCount));
    }

    schedulePass(0);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [shouldReplay]);
}
