import { XStack, YStack } from 'tamagui';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/domain/count';
import { formatLineName, type PriceLine } from '@/domain/menu/price-line';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { formatSignedPercent } from '@/domain/percent';
import { findCrossedPoint } from '@/domain/pricing/price-point';
import {
  calculateChangePct,
  getLineAction,
  isLargeRise,
  type PricedMenu,
} from '@/domain/pricing/priced-menu';
import type { Tone } from '@/theme/colors';

function describeChange(
  oldCents: number,
  newCents: number,
  isOverridden: boolean,
): { label: string; tone: Tone } {
  const action = getLineAction(oldCents, newCents);
  if (action === 'HOLD') return { label: isOverridden ? 'Held by you' : 'Held', tone: 'textMuted' };
  const changePct = calculateChangePct(oldCents, newCents);
  const change = changePct === null ? 'Was free' : formatSignedPercent(changePct, 1);
  if (action === 'LOWER') return { label: `${change} · lowered`, tone: 'info' };
  if (isLargeRise(oldCents, newCents)) return { label: `${change} · big rise`, tone: 'warning' };
  return { label: isOverridden ? `${change} · your price` : change, tone: 'accent' };
}

function describeVolume(line: PriceLine, newCents: number, currency: string): string {
  const parts = line.type === 'EXTRA' ? ['Extra'] : [];
  if (line.weeklyVolume > 0)
    return [...parts, `${formatNumber(line.weeklyVolume)} a week`].join(' · ');
  const pointCents = findCrossedPoint(line.priceCents, newCents);
  parts.push(
    pointCents === null ? 'No volume' : `Goes over ${formatWholeMoney(pointCents, currency)}`,
  );
  return parts.join(' · ');
}

interface LineSummaryProps {
  menu: PricedMenu;
  lineIndex: number;
  currency: string;
  onPress?(): void;
}

/** One line's name and volume, with its price before and after. */
export function LineSummary({ menu, lineIndex, currency, onPress }: LineSummaryProps) {
  const line = menu.lines[lineIndex]!;
  const newCents = menu.newPricesCents[lineIndex]!;
  const isChanged = newCents !== line.priceCents;
  const oldPrice = formatMoney(line.priceCents, currency);
  const newPrice = formatMoney(newCents, currency);
  const change = describeChange(line.priceCents, newCents, menu.overrides.has(line.targetId));
  const volume = describeVolume(line, newCents, currency);

  const label = [
    formatLineName(line),
    isChanged ? `${oldPrice} to ${newPrice}` : newPrice,
    change.label,
    volume,
  ].join(', ');
  const style = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$md',
    paddingVertical: line.type === 'ITEM' ? '$md' : '$sm',
  } as const;
  const content = (
    <>
      <YStack flex={1} gap="$xxs">
        <Text variant={line.type === 'ITEM' ? 'label' : 'body'}>{line.label ?? line.itemName}</Text>
        <Text variant="hint">{volume}</Text>
      </YStack>
      <YStack maxWidth="55%" alignItems="flex-end" gap="$xxs">
        <XStack
          alignItems="center"
          justifyContent="flex-end"
          flexWrap="wrap"
          columnGap="$xs"
          maxWidth="100%"
        >
          {isChanged ? <Text variant="hint">{oldPrice}</Text> : null}
          {isChanged ? <Icon name="arrow-right-alt" size="iconSmall" color="$textMuted" /> : null}
          <Text variant="header">{newPrice}</Text>
        </XStack>
        <Tag {...change} />
      </YStack>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <XStack accessible role="group" aria-label={label} {...style}>
      {content}
    </XStack>
  );
}
