import { useState } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import type { RouteProps } from '@/navigation/routes';
import { ItemEditor } from './ItemEditor';

export function ItemFormScreen({ route }: RouteProps<'ItemForm'>) {
  const { menuId, itemId, category = '' } = route.params;
  // A new `key` mounts a blank form, scrolled to the top and with its first field focused.
  const [blankForm, setBlankForm] = useState({ key: 0, category });
  const title = itemId ? 'Edit item' : 'New item';
  return (
    <QueryScreen title={title} query={useMenuWithVenue(menuId)}>
      {({ menu, venue }) => (
        <ItemEditor
          key={blankForm.key}
          title={title}
          menu={menu}
          currency={venue.currency}
          item={menu.items.find((item) => item.id === itemId) ?? null}
          initialCategory={blankForm.category}
          onAddAnother={(savedCategory) =>
            setBlankForm({ key: blankForm.key + 1, category: savedCategory })
          }
        />
      )}
    </QueryScreen>
  );
}
