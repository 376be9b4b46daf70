import { useCallback, useEffect, useState } from 'react';
import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from './permissions.service';
import { useServices } from './ServicesContext';
import { useIsAppActive } from './useIsAppActive';

interface Permission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** Shows the system prompt; for approximate location, the precise one. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

async function requestFullAccess(
  permissions: PermissionsService,
  name: PermissionName,
) {
  const status = await permissions.checkPermission(name);
  return status === 'approximate'
    ? permissions.requestPreciseLocation()
    : permissions.requestPermission(name);
}

/** Tracks a permission, and checks it again whenever the app becomes active. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppActive) {
      permissions.checkPermission(name).then(setStatus);
    }
  }, [permissions, name, isAppActive]);

  useEffect(
    () =>
      permissions.onStatusChange((changedName, changedStatus) => {
        if (changedName === name) {
          setStatus(changedStatus);
        }
      }),
    [permissions, name],
  );

  const request = useCallback(
    () => requestFullAccess(permissions, name),
    [permissions, name],
  );
  const openSettings = useCallback(
    () => permissions.openSettings(),
    [permissions],
  );

  return { status, request, openSettings };
}
