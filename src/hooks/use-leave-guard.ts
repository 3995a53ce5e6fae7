import { useNavigation } from "expo-router";
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useCallback, useEffect, useRef, useState } from "react";

export interface LeavePrompt {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Asks before the screen is removed while `isDirty`. Pass `leavePrompt` to a `LeaveSheet`, and call
 * `allowLeave` before navigating away after a save, since `isDirty` only changes on the next render.
 */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const route = useRoute();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(data.action);
    // iOS presents no modal from a screen that another one covers.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

  // A covered screen lags behind the store, so it can block for edits that have just been saved.
  useEffect(() => {
    if (blockedAction && !isDirty) navigation.dispatch(blockedAction);
  }, [blockedAction, isDirty, navigation]);

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const leavePrompt: LeavePrompt = {
    isOpen: isDirty && blockedAction !== null,
    onConfirm: discardChanges,
    onCancel: () => setBlockedAction(null),
  };

  return { leavePrompt, allowLeave };
}
