import type { Unsubscribe } from './subscription';

export interface NetworkService {
  /**
   * Reports whether the device has a network connection: once soon after
   * subscribing, then on each change. Requests can still fail while online.
   */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}
