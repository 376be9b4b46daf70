import { useEffect } from 'react';
import { parseAppLink } from '../libs/links/parseAppLink';
import { useServices } from '../services/ServicesContext';
import { subscribeToUserExit } from '../stores/sessionStore';
import { useStores } from '../stores/StoresContext';
import { useSessionRevocation } from './useSessionRevocation';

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

/** A share target may read a file after the sheet has closed, so files last until the next launch. */
function useCleanupOnLaunch() {
  const { files, crashReports } = useServices();

  useEffect(() => {
    files.deleteUserFiles().catch(crashReports.recordError);
  }, [files, crashReports]);
}

/** Removes a user's notifications and files. `QueryProvider` removes their cache. */
function useCleanupOnUserExit() {
  const { push, files, crashReports } = useServices();
  const { session } = useStores();

  useEffect(
    () =>
      subscribeToUserExit(session, () => {
        push.replaceReminders([]).catch(crashReports.recordError);
        push.dismissAll().catch(crashReports.recordError);
        files.deleteUserFiles().catch(crashReports.recordError);
      }),
    [session, push, files, crashReports],
  );
}

/** Runs the work that continues across sign-in and sign-out. */
export function DeviceTasks() {
  useIncomingLinks();
  useCleanupOnLaunch();
  useCleanupOnUserExit();
  useSessionRevocation();
  return null;
}
