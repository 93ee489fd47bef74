import { memo } from 'react';
import { View, XStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { getCategoryLabel } from '@/domain/menu/menu';
import type { CategoryRow } from '@/domain/menu/menu-order';
import type { RowActions } from './row-actions';

interface CategoryHeadingProps {
  row: CategoryRow;
  canReorder: boolean;
  actions: RowActions;
}

export const CategoryHeading = memo(function CategoryHeading(props: CategoryHeadingProps) {
  const { row, canReorder, actions } = props;
  const label = getCategoryLabel(row.category);
  const isOnlyCategory = row.isFirst && row.isLast;
  return (
    <View paddingBottom="$sm">
      <SectionHeader
        title={label}
        accessory={
          <XStack paddingRight="$xs">
            {canReorder && !isOnlyCategory ? (
              <IconButton
                icon="swap-vert"
                label={`Move ${label}`}
                variant="plain"
                onPress={() => actions.moveCategory(row)}
              />
            ) : null}
            <IconButton
              icon="add"
              label={`Add item to ${label}`}
              variant="plain"
              color="$accent"
              onPress={() => actions.addItem(row.category)}
            />
          </XStack>
        }
      />
    </View>
  );
});
