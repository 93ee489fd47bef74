import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { CardSegment } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getCategoryLabel } from '@/domain/menu/menu';
import {
  findVariantConflict,
  listVariantIndexes,
  type PricedMenu,
} from '@/domain/pricing/priced-menu';
import { size, space } from '@/theme/tokens';
import { LineSummary } from './LineSummary';
import type { PriceListRow } from './price-list-rows';

const CONFLICT_LABELS = { MERGED: 'Sizes now cost the same', SWAPPED: 'Size prices swapped' };

interface PriceRowProps {
  row: PriceListRow;
  menu: PricedMenu;
  currency: string;
  /** Makes a line or an item's heading pressable. */
  onPress?(): void;
  /** Shown beside a category's name, or under a line. */
  children?: ReactNode;
}

function ItemHeading({ row, menu, onPress }: PriceRowProps) {
  const variantIndexes = listVariantIndexes(menu.lines, row.lineIndex);
  const conflict = findVariantConflict(menu, variantIndexes);
  const { itemName } = menu.lines[row.lineIndex]!;
  const style = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$sm',
    paddingTop: '$md',
    paddingBottom: '$xs',
  } as const;
  const content = (
    <XStack flex={1} alignItems="center" flexWrap="wrap" gap="$sm">
      <Text variant="label">{itemName}</Text>
      {conflict ? <Tag tone="warning" label={CONFLICT_LABELS[conflict]} /> : null}
    </XStack>
  );
  if (!onPress || variantIndexes.length === 0) return <XStack {...style}>{content}</XStack>;
  return (
    <Touchable
      accessibilityHint="Changes all its sizes"
      hitSlop={space.xs}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <Icon name="more-horiz" color="$textMuted" />
    </Touchable>
  );
}

export function PriceRow(props: PriceRowProps) {
  const { row, menu, currency, onPress, children } = props;
  if (row.type === 'category') {
    return (
      <YStack paddingBottom="$sm">
        <SectionHeader
          title={getCategoryLabel(menu.lines[row.lineIndex]!.category)}
          accessory={children}
        />
      </YStack>
    );
  }

  const segment = { isFirst: row.isFirst, isLast: row.isLast, hasDivider: row.hasDivider };
  if (row.type === 'item') {
    return (
      <CardSegment {...segment}>
        <ItemHeading {...props} />
      </CardSegment>
    );
  }

  const isNested = row.type === 'nestedLine';
  const endsItem = menu.lines[row.lineIndex + 1]?.itemId !== menu.lines[row.lineIndex]!.itemId;
  return (
    <CardSegment {...segment}>
      <YStack
        paddingLeft={isNested ? '$md' : '$none'}
        marginBottom={isNested && endsItem ? '$sm' : '$none'}
        borderLeftWidth={isNested ? size.outline : 0}
        borderColor="$border"
      >
        <LineSummary menu={menu} lineIndex={row.lineIndex} currency={currency} onPress={onPress} />
        {children ? <YStack paddingBottom="$md">{children}</YStack> : null}
      </YStack>
    </CardSegment>
  );
}
