import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

/** Whether the device has a connection. Requests can still fail while it does. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, getIsOnline);
}
