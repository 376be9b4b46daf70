import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { createEventRefetcher } from '../api/eventRefetcher';
import { connectLiveEvents } from '../api/liveEvents';
import type { LiveEvent } from '../api/types';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from '../services/useIsAppActive';
import { useSession, useSessionToken } from '../stores/StoresContext';

/** Applies live events to the cache while the app is active and online. */
export function useLiveUpdates(onEvent: (event: LiveEvent) => void): void {
  const { apiUrl } = useServices().config;
  const queryClient = useQueryClient();
  const token = useSessionToken();
  const expireSession = useSession(state => state.expireSession);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const reportEvent = useEffectEvent(onEvent);
  // The queries of a launch are fresh, so its first connection refetches nothing.
  const hasMissedEventsRef = useRef(false);

  useEffect(() => {
    const markEventsMissed = () => {
      hasMissedEventsRef.current = true;
    };
    if (!token || !isOnline || !isAppActive) {
      markEventsMissed();
      return;
    }

    const refetcher = createEventRefetcher(queryClient);
    const disconnect = connectLiveEvents({
      apiUrl,
      token,
      onEvent(event) {
        if (event.type !== 'ready' || hasMissedEventsRef.current) {
          refetcher.refetchForEvent(event);
        }
        reportEvent(event);
      },
      onDisconnect: markEventsMissed,
      onUnauthenticated: () => expireSession(token),
    });
    return () => {
      disconnect();
      refetcher.cancelRefetches();
    };
  }, [apiUrl, token, isOnline, isAppActive, queryClient, expireSession]);
}
