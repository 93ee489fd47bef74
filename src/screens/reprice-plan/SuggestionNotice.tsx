import { Notice } from '@/components/Notice';
import { formatLineName } from '@/domain/menu/price-line';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import type { SuggestionEffect } from '@/domain/pricing/suggestions';
import { followPlan } from '@/stores/plan.store';
import { formatCoverage } from '../plan-parts/plan-text';
import type { Plan } from './usePlan';

function describeEffect(effect: SuggestionEffect, instruction: string, weeklyCost: string): string {
  if (effect.kind === 'REBALANCED') {
    return `${instruction}, and other prices make up ${weeklyCost} a week.`;
  }
  const cost = `${instruction} and give up ${weeklyCost} a week`;
  if (effect.kind === 'NO_TARGET') return `${cost}.`;
  return `${cost}, leaving ${formatCoverage(effect.coveragePct)} covered.`;
}

/** A line's suggestion, or the way to undo it once it is accepted. */
export function SuggestionNotice({ plan, lineIndex }: { plan: Plan; lineIndex: number }) {
  const { currency } = plan.venue;
  const line = plan.lines[lineIndex]!;
  const suggestion = plan.suggestions[lineIndex];
  const createAction = (label: string, onPress: () => void) => ({
    label,
    accessibilityLabel: `${label} ${formatLineName(line)}`,
    onPress,
  });

  if (!suggestion) {
    const priceCents = plan.outcome.newPricesCents[lineIndex]!;
    return (
      <Notice
        tone="success"
        icon="check-circle"
        action={createAction('Undo', () => plan.overrideLines([line], followPlan))}
      >
        {priceCents === line.priceCents ? 'Held at' : 'Lowered to'}{' '}
        {formatMoney(priceCents, currency)}.
      </Notice>
    );
  }

  const { action, pointCents, priceCents, weeklyCostCents } = suggestion;
  const isHold = action === 'HOLD';
  const point = formatWholeMoney(pointCents, currency);
  const weeklyCost = formatMoney(weeklyCostCents, currency).replace(/\.00$/, '');
  return (
    <Notice
      tone="warning"
      icon="lightbulb"
      title={isHold ? `Goes over ${point}.` : `Just over ${point}.`}
      action={createAction(isHold ? 'Hold' : 'Lower', () =>
        plan.acceptSuggestion(line, priceCents),
      )}
    >
      {describeEffect(
        plan.predictEffect(lineIndex, priceCents),
        isHold ? 'Hold it' : `Lower it to ${point}`,
        weeklyCost,
      )}
    </Notice>
  );
}
