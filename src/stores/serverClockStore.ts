import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { StorageService } from '../services/storage.service';
import { createStorePersistOptions } from './persistOptions';

/** The `Date` header is truncated to whole seconds. */
const HEADER_RESOLUTION_MS = 1000;

interface ServerClockStore {
  /** Server time minus device time. */
  offsetMs: number;
  /** Epoch milliseconds by the server's clock, also while offline. */
  getServerTime(): number;
  recordServerDate(dateHeader: string, requestDurationMs: number): void;
}

export function createServerClockStore(storage: StorageService) {
  return createStore<ServerClockStore>()(
    persist(
      (set, get) => ({
        offsetMs: 0,
        getServerTime: () => Date.now() + get().offsetMs,
        recordServerDate(dateHeader, requestDurationMs) {
          // The header was written at an unknown moment of the request, so it
          // bounds the offset. An offset within the bounds is kept.
          const minOffsetMs = Date.parse(dateHeader) - Date.now();
          const rangeMs = HEADER_RESOLUTION_MS + requestDurationMs;
          const { offsetMs } = get();
          if (offsetMs < minOffsetMs || offsetMs > minOffsetMs + rangeMs) {
            set({ offsetMs: Math.round(minOffsetMs + rangeMs / 2) });
          }
        },
      }),
      createStorePersistOptions(storage, 'serverClock', 1),
    ),
  );
}
