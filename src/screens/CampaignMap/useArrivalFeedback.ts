import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { Hunt } from './useHunt';

/** Vibrates and speaks once per drop when it becomes playable, so that eyes can stay on the street. */
export function useArrivalFeedback({ nextDrop, getStatus }: Hunt): void {
  const { t } = useTranslation('map');
  const { haptics } = useServices();
  const reachedDropIdsRef = useRef(new Set<string>());
  const reachedDrop =
    nextDrop && getStatus(nextDrop) === 'inRange' ? nextDrop : null;

  const giveFeedback = useEffectEvent((title: string) => {
    haptics.triggerFeedback('impact');
    AccessibilityInfo.announceForAccessibility(t('arrival', { title }));
  });

  useEffect(() => {
    if (reachedDrop && !reachedDropIdsRef.current.has(reachedDrop.id)) {
      reachedDropIdsRef.current.add(reachedDrop.id);
      giveFeedback(reachedDrop.title);
    }
  }, [reachedDrop]);
}
