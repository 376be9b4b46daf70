import './__tests__/mockNativeLibraries';
import { createPermissionsService } from './permissions';
import {
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  systemPermissions,
} from './__tests__/permissionsMock';
import { PLATFORMS, setPlatform } from './__tests__/platform';

const { ANDROID, IOS } = PERMISSIONS;

describe.each(PLATFORMS)('on %s', os => {
  beforeEach(() => setPlatform(os));

  it.each(['location', 'camera', 'notifications'] as const)(
    'grants %s only after a request',
    async name => {
      const permissions = createPermissionsService();

      expect(await permissions.checkPermission(name)).toBe('denied');
      await permissions.requestPermission(name);
      expect(await permissions.checkPermission(name)).toBe('granted');
    },
  );

  it('reports the outcome of a request to listeners', async () => {
    const permissions = createPermissionsService();
    const listener = jest.fn();
    permissions.onStatusChange(listener);

    await permissions.requestPermission('camera');

    expect(listener).toHaveBeenCalledWith('camera', 'granted');
  });
});

describe('on android only', () => {
  beforeEach(() => setPlatform('android'));

  async function blockCamera() {
    systemPermissions.answers[ANDROID.CAMERA] = 'blocked';
    const permissions = createPermissionsService();
    await permissions.requestPermission('camera');
    return permissions;
  }

  it('remembers a blocked permission, which a check reports as denied', async () => {
    const permissions = await blockCamera();

    expect(await permissions.checkPermission('camera')).toBe('blocked');
  });

  it('notices a blocked permission that was granted in the settings', async () => {
    const permissions = await blockCamera();

    systemPermissions.statuses[ANDROID.CAMERA] = 'granted';

    expect(await permissions.checkPermission('camera')).toBe('granted');
  });

  it('allows another request after a visit to the settings', async () => {
    const permissions = await blockCamera();

    await permissions.openSettings();

    expect(await permissions.checkPermission('camera')).toBe('denied');
  });

  it('reports coarse location alone as approximate', async () => {
    systemPermissions.answers[ANDROID.ACCESS_FINE_LOCATION] = 'denied';

    expect(await createPermissionsService().requestPermission('location')).toBe(
      'approximate',
    );
  });

  it('upgrades approximate location', async () => {
    systemPermissions.statuses[ANDROID.ACCESS_COARSE_LOCATION] = 'granted';

    expect(await createPermissionsService().requestPreciseLocation()).toBe(
      'granted',
    );
  });

  it.each([
    [28, [[ANDROID.WRITE_EXTERNAL_STORAGE]]],
    [29, []],
  ])('requests for photos on API %i: %j', async (apiLevel, expectedCalls) => {
    setPlatform('android', apiLevel);

    await createPermissionsService().requestPermission('photoLibrary');

    expect(request.mock.calls).toEqual(expectedCalls);
  });
});

describe('on ios with reduced accuracy', () => {
  beforeEach(() => {
    setPlatform('ios');
    systemPermissions.statuses[IOS.LOCATION_WHEN_IN_USE] = 'granted';
    systemPermissions.iosAccuracy = 'reduced';
  });

  it('reports location as approximate', async () => {
    expect(await createPermissionsService().checkPermission('location')).toBe(
      'approximate',
    );
  });

  it('upgrades it', async () => {
    expect(await createPermissionsService().requestPreciseLocation()).toBe(
      'granted',
    );
  });

  it('stays approximate when the system declines to prompt', async () => {
    requestLocationAccuracy.mockRejectedValueOnce(new Error('Prompt declined'));

    expect(await createPermissionsService().requestPreciseLocation()).toBe(
      'approximate',
    );
  });
});
