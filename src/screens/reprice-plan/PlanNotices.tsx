import { useMemo } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/count';
import { formatMoney } from '@/domain/money';
import { formatPercent } from '@/domain/percent';
import { calculateMeasuredSharePct, isCoverageClose } from '@/domain/pricing/revenue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { NO_VOLUME_TEXT } from '../plan-parts/plan-text';
import type { Plan } from './usePlan';

/** Says when the prices take far more or less than the target, and offers balancing. */
export function CoverageNotice({ plan }: { plan: Plan }) {
  const { outcome, choices, updateChoices, venue } = plan;
  const { coveragePct, weeklySurplusCents } = outcome;
  if (coveragePct === null || weeklySurplusCents === null) return null;

  const isShort = weeklySurplusCents < 0;
  const gap = formatMoney(Math.abs(weeklySurplusCents), venue.currency);
  const title = isShort ? `${gap} a week short.` : `${gap} a week more than you need.`;
  const isBalancing = outcome.maxPricesCents !== null;

  if (isBalancing && isShort) {
    return (
      <Notice tone="warning" icon="warning" title={title}>
        The target can’t be met with these prices. Release a hold or pick a bigger rounding step.
      </Notice>
    );
  }
  if (isCoverageClose(coveragePct)) return null;
  if (isBalancing || choices.roundingRule === 'NONE') {
    return (
      <Notice tone="warning" icon="balance" title={title}>
        {isBalancing
          ? 'A smaller rounding step may come closer.'
          : 'Pick a rounding rule and balance prices to come closer.'}
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="balance"
      title={title}
      action={{ label: 'Balance', onPress: () => updateChoices({ isBalanced: true }) }}
    >
      {isShort
        ? 'Balancing raises enough prices to close the gap.'
        : 'Balancing raises fewer prices.'}
    </Notice>
  );
}

/** Says which lines the weekly figures leave out. */
export function VolumeNotice({ plan }: { plan: Plan }) {
  const { lines, venue, inputs, menu } = plan;
  const navigation = useRootNavigation();
  const uncountedCount = useMemo(
    () => lines.filter((line) => line.weeklyVolume === 0).length,
    [lines],
  );
  if (uncountedCount === 0) return null;

  const action = {
    label: 'Add weekly volumes',
    onPress: () => navigation.navigate('WeeklyVolumes', { menuId: menu.id }),
  };
  if (uncountedCount === lines.length) {
    return (
      <Notice tone="info" icon="bar-chart" title={`${NO_VOLUME_TEXT}.`} action={action}>
        With how many you sell a week, you can see what each rule brings in.
      </Notice>
    );
  }
  const measuredSharePct = calculateMeasuredSharePct(
    lines,
    venue.monthlyCardTurnoverCents,
    inputs.rails,
  );
  return (
    <Notice
      tone="info"
      icon="bar-chart"
      title={`${formatCount(uncountedCount, 'price has', 'prices have')} no volume.`}
      action={action}
    >
      {uncountedCount === 1 ? 'It is' : 'They are'} not counted in the weekly figures
      {measuredSharePct === null
        ? '.'
        : `, which measure ${formatPercent(measuredSharePct, 0)} of the venue’s sales.`}
    </Notice>
  );
}
