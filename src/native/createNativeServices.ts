import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services/services';
import { ArScene } from './ar/ArScene';
import { checkArSupport } from './ar/checkArSupport';
import { ModelViewer } from './ar/ModelViewer';
import { CameraView } from './camera/CameraView';
import { QrScanner } from './camera/QrScanner';
import { createConfigService } from './config';
import { createCrashReportsService } from './crashReports';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { createFilesService } from './files/files';
import { hapticsService } from './haptics';
import { createIdentityService } from './identity/identity';
import { linksService } from './links';
import { createLocationService } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetworkService } from './network';
import { createPermissionsService } from './permissions';
import { pickersService } from './pickers';
import { createPushService } from './push';
import { createSecureStorage } from './secureStorage';
import { shareService } from './share';
import { viewCaptureService } from './viewCapture';

/** Mounting Google's map without a key crashes natively on both platforms. */
function UnavailableMapView() {
  return null;
}

/** Call once, at the top level of an entry module. */
export function createNativeServices(): Services {
  const crashReports = createCrashReportsService();
  const config = createConfigService();
  const storage = createAsyncStorage('perambo');
  const secureStorage = createSecureStorage(storage);

  return {
    ar: { checkSupport: checkArSupport },
    clipboard: { copyText: text => Clipboard.setString(text) },
    config,
    crashReports,
    files: createFilesService(),
    haptics: hapticsService,
    identity: createIdentityService(config.publicUrl, secureStorage),
    links: linksService,
    location: createLocationService(),
    network: createNetworkService(),
    permissions: createPermissionsService(),
    pickers: pickersService,
    push: createPushService(),
    secureStorage,
    share: shareService,
    splash: { hideSplash: () => BootSplash.hide({ fade: true }) },
    storage,
    viewCapture: viewCaptureService,
    views: {
      MapView: config.hasMapsKey ? GoogleMapView : UnavailableMapView,
      ArScene,
      ModelViewer,
      QrScanner,
      CameraView,
      DateTimePicker,
    },
  };
}
