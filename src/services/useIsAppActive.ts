import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getIsAppActive() {
  const { currentState } = AppState;
  return currentState !== 'background' && currentState !== 'inactive';
}

/** False in the background, and on iOS while a system prompt covers the app. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
