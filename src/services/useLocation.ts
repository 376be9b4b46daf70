import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getFixExpiryTime, isFixAccurate, isFixFresh } from '../libs/geo/range';
import type { LocationFix } from './location.service';
import type { PermissionStatus } from './permissions.service';
import { useServices } from './ServicesContext';
import { useIsAppActive } from './useIsAppActive';
import { usePermission } from './usePermission';

/**
 * - `denied`: the system prompt can still grant the permission.
 * - `blocked`: only the app's settings can grant it.
 * - `servicesDisabled`: location is switched off for the whole device.
 * - `improving`: there is no fresh fix that is accurate enough to play.
 */
export type LocationStatus =
  | 'denied'
  | 'blocked'
  | 'approximate'
  | 'servicesDisabled'
  | 'improving'
  | 'ready';

interface Reading {
  fix: LocationFix | null;
  state: 'fresh' | 'stale' | 'servicesDisabled';
}

export interface DeviceLocation {
  status: LocationStatus;
  /** The latest fix. It can be stale or inaccurate unless `status` is `ready`. */
  fix: LocationFix | null;
  /** Shows the prompt or opens the settings that can resolve `status`. */
  requestAccess(): Promise<void>;
}

function getLocationStatus(
  permission: PermissionStatus | null,
  { fix, state }: Reading,
): LocationStatus {
  if (permission !== null && permission !== 'granted') {
    return permission;
  }
  if (state === 'servicesDisabled') {
    return state;
  }
  return fix && state === 'fresh' && isFixAccurate(fix) ? 'ready' : 'improving';
}

function useReading(isWatching: boolean) {
  const { location } = useServices();
  const [reading, setReading] = useState<Reading>({
    fix: null,
    state: 'stale',
  });

  useEffect(() => {
    if (isWatching) {
      return location.watchPosition({
        onFix: fix =>
          setReading({
            fix,
            state: isFixFresh(fix, Date.now()) ? 'fresh' : 'stale',
          }),
        onFailure(failure) {
          if (failure === 'servicesDisabled') {
            setReading({ fix: null, state: failure });
          } else {
            setReading(current =>
              current.fix ? current : { fix: null, state: 'stale' },
            );
          }
        },
      });
    }
  }, [location, isWatching]);

  useEffect(() => {
    const { fix, state } = reading;
    if (fix && state === 'fresh') {
      const timer = setTimeout(
        () => setReading({ fix, state: 'stale' }),
        getFixExpiryTime(fix) - Date.now(),
      );
      return () => clearTimeout(timer);
    }
  }, [reading]);

  return reading;
}

/** Runs the GPS only while `isEnabled`, the screen is focused and the app is active. */
export function useLocation(isEnabled = true): DeviceLocation {
  const { location } = useServices();
  const permission = usePermission('location');
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isPermitted =
    permission.status === 'granted' || permission.status === 'approximate';
  const reading = useReading(
    isEnabled && isPermitted && isFocused && isAppActive,
  );
  const status = getLocationStatus(permission.status, reading);

  async function requestAccess() {
    if (status === 'servicesDisabled') {
      await location.openLocationSettings();
    } else if (status === 'blocked') {
      await permission.openSettings();
    } else if (
      (await permission.request()) !== 'granted' &&
      status === 'approximate'
    ) {
      await permission.openSettings();
    }
  }

  return { status, fix: isPermitted ? reading.fix : null, requestAccess };
}
