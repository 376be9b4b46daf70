import { createFakeDevice } from '../fakes/createFakeDevice';
import {
  DEFAULT_SETTINGS,
  UNREQUESTED_PERMISSIONS,
} from '../fakes/deviceState';
import { DEVICE_STORAGE_KEY } from './previewControls';

export const device = createFakeDevice({
  permissions: UNREQUESTED_PERMISSIONS,
  ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
});

device.subscribe(state => {
  const settings = Object.entries(state).filter(
    ([key]) => key in DEFAULT_SETTINGS,
  );
  localStorage.setItem(
    DEVICE_STORAGE_KEY,
    JSON.stringify(Object.fromEntries(settings)),
  );
});
