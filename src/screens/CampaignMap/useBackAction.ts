import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Runs `action` on Android's back button instead of leaving the screen, unless it is null. */
export function useBackAction(action: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!action) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          action();
          return true;
        },
      );
      return () => subscription.remove();
    }, [action]),
  );
}
