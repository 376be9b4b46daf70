import type { ComponentType } from 'react';
import type { ArSceneProps, ArService, ModelViewerProps } from './ar.service';
import type { CameraViewProps, QrScannerProps } from './camera.service';
import type { ClipboardService } from './clipboard.service';
import type { ConfigService } from './config.service';
import type { CrashReportsService } from './crashReports.service';
import type { DateTimePickerProps } from './dateTimePicker.service';
import type { FilesService } from './files.service';
import type { HapticsService } from './haptics.service';
import type { IdentityService } from './identity.service';
import type { LinksService } from './links.service';
import type { LocationService } from './location.service';
import type { MapViewProps } from './map.service';
import type { NetworkService } from './network.service';
import type { PermissionsService } from './permissions.service';
import type { PickersService } from './pickers.service';
import type { PushService } from './push.service';
import type { ShareService } from './share.service';
import type { SplashService } from './splash.service';
import type { StorageService } from './storage.service';
import type { ViewCaptureService } from './viewCapture.service';

/** Views backed by native code. The map, 3D and camera views fill their parent by default. */
export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  ArScene: ComponentType<ArSceneProps>;
  /** Shows a model without the camera; the user drags to turn it. */
  ModelViewer: ComponentType<ModelViewerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  ar: ArService;
  clipboard: ClipboardService;
  config: ConfigService;
  crashReports: CrashReportsService;
  files: FilesService;
  haptics: HapticsService;
  identity: IdentityService;
  links: LinksService;
  location: LocationService;
  network: NetworkService;
  permissions: PermissionsService;
  pickers: PickersService;
  push: PushService;
  /** Encrypted storage for credentials. It is empty after a reinstall. */
  secureStorage: StorageService;
  share: ShareService;
  splash: SplashService;
  storage: StorageService;
  viewCapture: ViewCaptureService;
  views: NativeViews;
}
