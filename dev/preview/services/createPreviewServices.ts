import type { Services } from '../../../src/services/services';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createFakeLocation } from '../../fakes/location';
import { API_URL } from '../apiUrl';
import { DateTimePicker } from '../DateTimePicker';
import { device } from '../device';
import { MapView } from '../map/MapView';
import { LAUNCH_LINK_PARAMETER } from '../previewControls';
import { CameraView, QrScanner } from '../scene/CameraViews';
import { ArScene, ModelViewer } from '../scene/ModelViews';
import { browserViewCapture } from './capture';
import { browserFiles } from './files';
import { browserPickers } from './pickers';
import { createStorageServices } from './storage';

const FIX_INTERVAL_MS = 1000;

/** The in-memory fakes, with browser storage, files and drawn views. */
export function createPreviewServices(): Services {
  const fakes = createFakeServices(device);
  const launchLink = new URLSearchParams(location.search).get(
    LAUNCH_LINK_PARAMETER,
  );
  return {
    ...fakes,
    ...createStorageServices(localStorage),
    config: {
      ...fakes.config,
      apiUrl: API_URL,
      publicUrl: API_URL,
      localeTag: navigator.language,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    files: { ...fakes.files, ...browserFiles },
    links: { ...fakes.links, getInitialUrl: async () => launchLink },
    location: createFakeLocation(device, FIX_INTERVAL_MS),
    pickers: browserPickers,
    viewCapture: browserViewCapture,
    views: {
      MapView,
      ArScene,
      ModelViewer,
      QrScanner,
      CameraView,
      DateTimePicker,
    },
  };
}
