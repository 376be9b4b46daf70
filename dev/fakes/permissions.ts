import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/permissions.service';
import type { FakeDevice } from './createFakeDevice';

export function createFakePermissions(device: FakeDevice): PermissionsService {
  const getStatus = (name: PermissionName) =>
    device.getState().permissions[name];

  function setStatus(name: PermissionName, status: PermissionStatus) {
    device.update({ permissions: { [name]: status } });
    return status;
  }

  return {
    checkPermission: async name => getStatus(name),
    requestPermission: async name =>
      getStatus(name) === 'denied'
        ? setStatus(name, device.getState().promptResponse)
        : getStatus(name),
    requestPreciseLocation: async () =>
      device.getState().promptResponse === 'granted'
        ? setStatus('location', 'granted')
        : getStatus('location'),
    onStatusChange: listener =>
      device.subscribe(({ permissions }, previousState) => {
        for (const name of Object.keys(permissions) as PermissionName[]) {
          if (permissions[name] !== previousState.permissions[name]) {
            listener(name, permissions[name]);
          }
        }
      }),
    openSettings: async () => device.appendRecord('openedSettings', 'app'),
  };
}
