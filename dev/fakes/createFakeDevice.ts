import { createStore } from 'zustand';
import type { PushMessage } from '../../src/services/push.service';
import {
  DEFAULT_SETTINGS,
  EMPTY_RECORDS,
  type DeviceRecords,
  type DeviceState,
  type DeviceUpdate,
} from './deviceState';

type RecordListName = Exclude<keyof DeviceRecords, 'clipboardText'>;

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The state behind the fake services: a zustand store and the system's events. */
export function createFakeDevice(initialSettings: DeviceUpdate = {}) {
  const store = createStore<DeviceState>(() => ({
    ...DEFAULT_SETTINGS,
    ...EMPTY_RECORDS,
  }));
  const links = createEmitter<string>();
  const notificationTaps = createEmitter<PushMessage>();

  function update(settings: DeviceUpdate) {
    store.setState(state => ({
      ...settings,
      permissions: { ...state.permissions, ...settings.permissions },
    }));
  }

  function appendRecord<Name extends RecordListName>(
    name: Name,
    record: DeviceRecords[Name][number],
  ) {
    store.setState(state => ({ [name]: [...state[name], record] }));
  }

  /** Calls `listener` now and whenever one of `keys` changes. */
  function watchState(
    keys: (keyof DeviceState)[],
    listener: (state: DeviceState) => void,
  ) {
    listener(store.getState());
    return store.subscribe((state, previousState) => {
      if (keys.some(key => state[key] !== previousState[key])) {
        listener(state);
      }
    });
  }

  update(initialSettings);

  return {
    ...store,
    update,
    appendRecord,
    watchState,
    openLink: links.emit,
    onLink: links.subscribe,
    tapNotification: notificationTaps.emit,
    onNotificationTap: notificationTaps.subscribe,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
