import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { updateItemOrder } from '@/database/menu-item.repository';
import type { MenuItem } from '@/domain/menu/menu';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

/**
 * A dropped row must stay where it was dropped, so `pendingItems` holds the new order until its
 * write has ended. Call this beside the menu's query: the render that clears `pendingItems` then
 * also reads the reloaded menu.
 */
export function useItemOrder(menuId: string) {
  const [submittedItems, setSubmittedItems] = useState<MenuItem[] | null>(null);
  const writeOrder = useDatabaseWrite(
    (transaction, items: MenuItem[]) => updateItemOrder(transaction, menuId, items),
    {
      errorMessage: 'The new order could not be saved. Nothing was moved.',
      onSuccess: () => AccessibilityInfo.announceForAccessibility('Moved'),
    },
  );

  function saveOrder(items: MenuItem[]) {
    if (writeOrder.isRunning) return;
    setSubmittedItems(items);
    void writeOrder.run(items);
  }

  return { pendingItems: writeOrder.isRunning ? submittedItems : null, saveOrder };
}
