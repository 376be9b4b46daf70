import { useEffect } from 'react';
import { parseAppLink } from '../libs/links/parseAppLink';
import { useServices } from '../services/ServicesContext';
import { subscribeToUserExit } from '../stores/sessionStore';
import { useStores } from '../stores/StoresContext';

/** Holds each incoming link until a screen can open it. */
function useIncomingLinks() {
  const { links, config, crashReports } = useServices();
  const { preferences } = useStores();

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const link = url && parseAppLink(url, config.publicUrl);
      if (!link) {
        return;
      }
      if (link.type === 'signIn') {
        preferences.getState().setPendingSignInToken(link.token);
      } else {
        preferences.getState().setPendingLink(link);
      }
    }

    links.getInitialUrl().then(receiveUrl, crashReports.recordError);
    return links.onUrl(receiveUrl);
  }, [links, config, crashReports, preferences]);
}

/** Removes a user's notifications and documents. `QueryProvider` removes their cache. */
function useCleanupOnUserExit() {
  const { push, files, crashReports } = useServices();
  const { session } = useStores();

  useEffect(
    () =>
      subscribeToUserExit(session, () => {
        push.replaceReminders([]).catch(crashReports.recordError);
        push.dismissAll().catch(crashReports.recordError);
        files.deleteDocuments().catch(crashReports.recordError);
      }),
    [session, push, files, crashReports],
  );
}

/** Runs the work that continues across sign-in and sign-out. */
export function DeviceTasks() {
  useIncomingLinks();
  useCleanupOnUserExit();
  return null;
}
