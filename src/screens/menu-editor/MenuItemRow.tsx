import { memo } from 'react';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { View, XStack, YStack } from 'tamagui';

import { Button, IconButton } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ROW_STYLE, RowText } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeItem, getStartingPrice } from '@/domain/menu/item-summary';
import type { ItemRow } from '@/domain/menu/menu-order';
import { useServices } from '@/hooks/useServices';
import { size, space } from '@/theme/tokens';
import { ItemDetails } from './ItemDetails';
import type { RowActions } from './row-actions';

const MOVE_UP = { name: 'moveUp', label: 'Move up', icon: 'arrow-upward', offset: -1 } as const;
const MOVE_DOWN = {
  name: 'moveDown',
  label: 'Move down',
  icon: 'arrow-downward',
  offset: 1,
} as const;

function DragOutline() {
  return (
    <View
      position="absolute"
      inset={0}
      pointerEvents="none"
      borderRadius="$field"
      borderWidth={size.outline}
      borderColor="$accent"
    />
  );
}

interface MenuItemRowProps {
  row: ItemRow;
  index: number;
  currency: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  isExpanded: boolean;
  onToggle(itemId: string): void;
  actions: RowActions;
}

export const MenuItemRow = memo(function MenuItemRow(props: MenuItemRowProps) {
  const { row, index, currency, canMoveUp, canMoveDown, isExpanded, onToggle, actions } = props;
  const { item } = row;
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { priceText, hasHigherPrice } = getStartingPrice(item, currency);
  const moves = [...(canMoveUp ? [MOVE_UP] : []), ...(canMoveDown ? [MOVE_DOWN] : [])];

  function handleMove(moveName: string) {
    const move = moves.find(({ name }) => name === moveName);
    if (move) actions.moveItem(index, index + move.offset);
  }

  function handleLongPress() {
    haptics.playConfirmation();
    startDrag();
  }

  return (
    <View>
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={(event) => handleMove(event.nativeEvent.actionName)}
          onPress={() => onToggle(item.id)}
          onLongPress={moves.length > 0 ? handleLongPress : undefined}
          style={{ ...ROW_STYLE, gap: '$sm' }}
        >
          <RowText title={item.name} subtitle={describeItem(item)} />
          <YStack alignItems="flex-end">
            {hasHigherPrice ? <Text variant="hint">from</Text> : null}
            <Text variant="header">{priceText}</Text>
          </YStack>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="$textMuted" />
        </Touchable>
        {isExpanded ? (
          <YStack gap="$sm" paddingBottom="$sm">
            <ItemDetails item={item} currency={currency} />
            <XStack alignItems="center" marginRight={-space.md}>
              <Button
                label="Edit"
                accessibilityLabel={`Edit ${item.name}`}
                icon="edit"
                variant="tonal"
                size="small"
                onPress={() => actions.editItem(item)}
              />
              <View flex={1} />
              {moves.map(({ name, label, icon }) => (
                <IconButton
                  key={name}
                  icon={icon}
                  label={`${label}: ${item.name}`}
                  variant="plain"
                  onPress={() => handleMove(name)}
                />
              ))}
              <IconButton
                icon="delete-outline"
                label={`Delete ${item.name}`}
                variant="plain"
                onPress={() => actions.deleteItem(item)}
              />
            </XStack>
          </YStack>
        ) : null}
      </CardSegment>
      {isDragged ? <DragOutline /> : null}
    </View>
  );
});
