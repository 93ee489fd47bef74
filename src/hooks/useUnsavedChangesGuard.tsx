import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardDialog } from '@/components/ConfirmDialog';

/**
 * Asks before the route is left by any means, including Android's back button and the iOS swipe.
 * Render `discardDialog`, and after a save wrap the navigation in `leaveWithoutAsking`.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveWithoutAsking(navigate: () => void) {
    isLeavingRef.current = true;
    navigate();
  }

  const discardDialog = blockedAction ? (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  ) : null;

  return { discardDialog, leaveWithoutAsking };
}
