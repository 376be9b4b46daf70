import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeliverCompletionMutation,
  useLatestDelivery,
  type Delivery,
} from '../../api/queuedCompletions';
import type { Drop } from '../../api/types';
import type { LocationFix } from '../../services/location.service';
import { useServices } from '../../services/ServicesContext';
import type { QueuedCompletion } from '../../stores/completionQueueStore';
import { useCurrentUser, useStores } from '../../stores/StoresContext';
import type { DropCompletion, DropOutcome } from './dropSession';

/** On a slow connection the player is told that the drop is saved, instead of waiting. */
const RESPONSE_WAIT_MS = 1200;

type Phase = 'idle' | 'submitting' | 'storageFailed' | 'saved';

function getOutcome(
  delivery: Delivery | undefined,
  phase: Phase,
): DropOutcome | null {
  if (!delivery) {
    return phase === 'saved' ? { type: 'queued' } : null;
  }
  if (delivery.type === 'rejected') {
    return { type: 'rejected', code: delivery.error.code };
  }
  return delivery.type === 'deferred' ? { type: 'queued' } : delivery;
}

/** Completes a collectible or a showcase: first in the device's queue, then on the server. */
export function useQueuedCompletion(
  drop: Drop,
  fix: LocationFix,
): DropCompletion {
  const { t } = useTranslation('drop');
  const { crashReports } = useServices();
  const { completionQueue, serverClock } = useStores();
  const userId = useCurrentUser().id;
  const { mutate: deliver } = useDeliverCompletionMutation('online');
  const hasSubmittedRef = useRef(false);
  const [phase, setPhase] = useState<Phase>('idle');
  const [completion, setCompletion] = useState<QueuedCompletion>();
  const outcome = getOutcome(useLatestDelivery(completion), phase);

  async function submit() {
    if (hasSubmittedRef.current) {
      return;
    }
    hasSubmittedRef.current = true;
    setPhase('submitting');
    const { id: dropId, campaignId, title, coins } = drop;
    const completedAt = new Date(
      serverClock.getState().getServerTime(),
    ).toISOString();
    const added = {
      userId,
      dropId,
      campaignId,
      title,
      coins,
      fix,
      completedAt,
    };
    try {
      await completionQueue.getState().enqueue(added);
    } catch (error) {
      crashReports.recordError(
        new Error(`Enqueuing a completion failed: ${error}`),
      );
      hasSubmittedRef.current = false;
      setPhase('storageFailed');
      return;
    }
    setCompletion(added);
    deliver(added);
  }

  useEffect(() => {
    if (completion) {
      const timer = setTimeout(() => setPhase('saved'), RESPONSE_WAIT_MS);
      return () => clearTimeout(timer);
    }
  }, [completion]);

  // A rejection that this screen has shown needs no notice on the map.
  const isRejected = outcome?.type === 'rejected';
  useEffect(() => {
    if (completion && isRejected) {
      completionQueue
        .getState()
        .remove(completion)
        .catch(crashReports.recordError);
    }
  }, [completionQueue, crashReports, completion, isRejected]);

  return {
    outcome,
    isSubmitting: phase === 'submitting' && !outcome,
    errorMessage: phase === 'storageFailed' ? t('storageFailed') : undefined,
    submit: () => void submit(),
  };
}
