import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Defers every removal of the screen (close button, Back, swipe) while `hasChanges` is true. */
export function useLeaveConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // React Navigation does not prevent the same action object twice.
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirmationOpen: pendingAction !== null,
    allowLeave(): void {
      isLeaveAllowedRef.current = true;
    },
    confirmLeave(): void {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave(): void {
      setPendingAction(null);
    },
  };
}
