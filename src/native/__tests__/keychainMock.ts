interface Options {
  service: string;
}

/** Independent of AsyncStorage, like the iOS keychain across a reinstall. */
export const passwordByService = new Map<string, string>();

beforeEach(() => passwordByService.clear());

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const setGenericPassword = jest.fn(
  async (_username: string, password: string, { service }: Options) => {
    passwordByService.set(service, password);
  },
);

export async function getGenericPassword({ service }: Options) {
  const password = passwordByService.get(service);
  return password !== undefined && { password };
}

export async function resetGenericPassword({ service }: Options) {
  return passwordByService.delete(service);
}
