import type { StoreApi } from 'zustand';
import type { Coordinates } from '../../src/libs/geo/coordinates';
import type { MapPin } from '../../src/services/map.service';
import type { FakeDevice } from '../fakes/createFakeDevice';

/** The `localStorage` key of the device's settings, which outlive a reload. */
export const DEVICE_STORAGE_KEY = 'device';

/** The query parameter that launches the app from a link. */
export const LAUNCH_LINK_PARAMETER = 'link';

/** Dispatched on the phone's frame each time `window.preview` is set. */
export const PREVIEW_READY_EVENT = 'previewready';

/** Describes the interactive map that rendered last. */
export interface MapState {
  pins: readonly MapPin[];
  onLongPress?(coordinates: Coordinates): void;
  isTapToMoveEnabled: boolean;
}

/** How the control panel and Playwright drive the preview. */
export interface PreviewControls {
  device: FakeDevice;
  mapStore: StoreApi<MapState>;
}

declare global {
  interface Window {
    /** Set once the app has mounted. */
    preview: PreviewControls;
  }
}
