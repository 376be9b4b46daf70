import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back any navigation that would discard changes. While `onStepBack` is
 * given, the back button and gesture call it instead of leaving the screen.
 */
export function useLeaveGuard(hasChanges: boolean, onStepBack?: () => void) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction>();

  usePreventRemove(
    hasChanges || Boolean(onStepBack),
    ({ data: { action } }) => {
      if (isLeavingAllowedRef.current) {
        navigation.dispatch(action);
      } else if (onStepBack && ['GO_BACK', 'POP'].includes(action.type)) {
        onStepBack();
      } else {
        setHeldAction(action);
      }
    },
  );

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function confirmLeaving() {
    if (heldAction) {
      allowLeaving();
      setHeldAction(undefined);
      navigation.dispatch(heldAction);
    }
  }

  return {
    isConfirming: heldAction !== undefined,
    allowLeaving,
    confirmLeaving,
    cancelLeaving: () => setHeldAction(undefined),
  };
}
