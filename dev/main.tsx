import { createRoot } from 'react-dom/client';
import { API_URL } from './preview/apiUrl';
import { blockRequestsWhileOffline } from './preview/offline';

const MIN_PANEL_VIEWPORT_WIDTH = 760;

/**
 * A wide window shows the control panel, whose phone frame loads this page
 * again. A narrow window, such as that frame, shows the app.
 */
async function loadRootComponent() {
  if (window.innerWidth >= MIN_PANEL_VIEWPORT_WIDTH) {
    return (await import('./panel/PanelPage')).PanelPage;
  }
  // Runs before the app's modules load, because they may keep a reference to `fetch`.
  blockRequestsWhileOffline(API_URL);
  return (await import('./preview/Phone')).Phone;
}

loadRootComponent().then(Root =>
  createRoot(document.getElementById('root')!).render(<Root />),
);
