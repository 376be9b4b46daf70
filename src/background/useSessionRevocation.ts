import { useEffect } from 'react';
import { createApiClient } from '../api/client';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from '../services/useIsAppActive';
import { useSession } from '../stores/StoresContext';

/** Revokes ended sessions on the server, so that an offline sign-out takes effect there too. */
export function useSessionRevocation(): void {
  const services = useServices();
  const token = useSession(state => state.unrevokedTokens[0]);
  const markRevoked = useSession(state => state.markRevoked);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!token || !isOnline || !isAppActive) {
      return;
    }
    const finishRevocation = () => markRevoked(token);
    createApiClient({
      services,
      token,
      onUnauthenticated: finishRevocation,
      onServerDate() {},
    })
      .POST('/auth/sign-out')
      .then(finishRevocation, () => {
        // The next launch, reconnection or return to the foreground tries again.
      });
  }, [services, token, markRevoked, isOnline, isAppActive]);
}
