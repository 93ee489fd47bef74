import { YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/domain/count';
import { formatLineName, type PriceLine } from '@/domain/menu/price-line';
import { formatMoney } from '@/domain/money';
import { proposeLowerPrice } from '@/domain/pricing/price-point';
import { listVariantIndexes } from '@/domain/pricing/priced-menu';
import { FormMoneyField } from '@/forms/fields';
import { useLinePriceForm } from '@/forms/line-price/line-price.form';
import { followPlan, holdPrice, type OverrideRule } from '@/stores/plan.store';
import type { Plan } from './usePlan';

const lowerPrice: OverrideRule = (line) => proposeLowerPrice(line.priceCents);

interface OverrideOptionsProps {
  plan: Plan;
  lines: readonly PriceLine[];
  onChosen(): void;
}

function OverrideOptions({ plan, lines, onChosen }: OverrideOptionsProps) {
  const listPrices = (getOverride: OverrideRule) =>
    lines
      .map((line) => formatMoney(getOverride(line) ?? line.priceCents, plan.venue.currency))
      .join(', ');
  const options = [
    { label: 'Follow the plan', hint: 'Let the rounding rule decide', getOverride: followPlan },
    { label: 'Hold', hint: `Keep ${listPrices(holdPrice)}`, getOverride: holdPrice },
  ];
  if (lines.some((line) => line.priceCents > 0)) {
    options.push({ label: 'Lower', hint: `To ${listPrices(lowerPrice)}`, getOverride: lowerPrice });
  }

  return (
    <YStack role="radiogroup" aria-label="New price">
      <DividedList>
        {options.map(({ label, hint, getOverride }) => (
          <RadioRow
            key={label}
            label={label}
            hint={hint}
            isSelected={lines.every(
              (line) => (plan.overrides.get(line.targetId) ?? null) === getOverride(line),
            )}
            onSelect={() => {
              plan.overrideLines(lines, getOverride);
              onChosen();
            }}
          />
        ))}
      </DividedList>
    </YStack>
  );
}

interface RowSheetProps {
  plan: Plan;
  lineIndex: number;
  onClose(): void;
}

export function LineSheet({ plan, lineIndex, onClose }: RowSheetProps) {
  const { currency } = plan.venue;
  const line = plan.lines[lineIndex]!;
  const newPriceCents = plan.outcome.newPricesCents[lineIndex]!;
  const { control, isDirty, submitPrice } = useLinePriceForm(
    currency,
    newPriceCents,
    (priceCents) => {
      plan.overrideLines([line], () => priceCents);
      onClose();
    },
  );

  return (
    <Sheet
      title={formatLineName(line)}
      subtitle={`${formatMoney(line.priceCents, currency)} now · ${formatMoney(newPriceCents, currency)} in this plan`}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Use this price" onPress={submitPrice} />}
    >
      <OverrideOptions plan={plan} lines={[line]} onChosen={onClose} />
      <FormMoneyField
        control={control}
        name="price"
        label="Or type a price"
        currency={currency}
        selectTextOnFocus
        onSubmitEditing={() => submitPrice()}
      />
    </Sheet>
  );
}

/** Holds or lowers all the variants of the item whose first line is at `lineIndex`. */
export function ItemSheet({ plan, lineIndex, onClose }: RowSheetProps) {
  const variants = listVariantIndexes(plan.lines, lineIndex).map((index) => plan.lines[index]!);
  return (
    <Sheet
      title={plan.lines[lineIndex]!.itemName}
      subtitle={`Applies to its ${formatCount(variants.length, 'size')}`}
      onClose={onClose}
    >
      <OverrideOptions plan={plan} lines={variants} onChosen={onClose} />
    </Sheet>
  );
}
