import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from 'react';

import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootNavigation } from '@/navigation/routes';
import { useVenueTabNavigation } from './useVenueTabNavigation';

/** True while Venue Detail is the top route of the stack, whichever of its tabs is selected. */
function useIsVenueDetailFocused(): boolean {
  const stackNavigation = useVenueTabNavigation().getParent<RootNavigation>();
  const subscribe = useCallback(
    (onChange: () => void) => stackNavigation.addListener('state', onChange),
    [stackNavigation],
  );
  return useSyncExternalStore(subscribe, () => stackNavigation.isFocused());
}

/** Asks before Venue Detail is left from any of its tabs. Returns the dialog to render. */
export function useUnsavedPaymentsGuard(hasUnsavedChanges: boolean): ReactNode {
  const tabNavigation = useVenueTabNavigation();
  // A route above removes Venue Detail only after deleting the venue, which must not be blocked.
  const isVenueDetailFocused = useIsVenueDetailFocused();
  const { discardDialog } = useUnsavedChangesGuard(hasUnsavedChanges && isVenueDetailFocused);

  // An unselected tab is detached from the window and cannot present a native modal.
  const isDialogOpen = discardDialog !== null;
  useEffect(() => {
    if (isDialogOpen) tabNavigation.navigate('Payments');
  }, [isDialogOpen, tabNavigation]);

  return discardDialog;
}
