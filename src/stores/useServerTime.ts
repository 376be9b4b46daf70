import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsAppActive } from '../services/useIsAppActive';
import { useStores } from './StoresContext';

/** Epoch milliseconds by the server's clock, updated every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const offsetMs = useStore(useStores().serverClock, state => state.offsetMs);
  const isAppActive = useIsAppActive();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    const updateDeviceTime = () => setDeviceTime(Date.now());
    updateDeviceTime();
    const timer = setInterval(updateDeviceTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isAppActive]);

  return deviceTime + offsetMs;
}
