import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { formatPercent } from '@/domain/percent';
import { calculateBaseUplift, calculateUplift } from '@/domain/pricing/uplift';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatUplift } from '../plan-parts/plan-text';
import type { Plan } from './usePlan';

const CAPS_LABEL = 'Include interchange caps';

function describeCaps({ inputs, venue }: Plan): string {
  const formatWithCaps = (includeCaps: boolean) =>
    formatUplift(calculateUplift({ ...inputs, includeCaps }).upliftPct);
  return [
    `${formatWithCaps(true)} with them, ${formatWithCaps(false).toLowerCase()} without.`,
    venue.mode === 'AU2026'
      ? 'Rates from after 1 Oct 2026 already hold any cut your provider passed on.'
      : 'These caps are Australian.',
    'Blended and flat plans pass none on by themselves.',
  ].join(' ');
}

/** The options that change which costs the rise covers. */
export function CostOptions({ plan }: { plan: Plan }) {
  const { choices, updateChoices, inputs, venue } = plan;
  const navigation = useRootNavigation();
  const { absorbedCostPct } = calculateBaseUplift(inputs);

  return (
    <ListCard>
      {choices.scenario === 'NO_SURCHARGE' && absorbedCostPct > 0 ? (
        <SwitchRow
          label="Cover all card costs"
          hint={`Also recover what you never surcharged: ${formatPercent(absorbedCostPct)} of all sales.`}
          isOn={choices.coversAllCardCosts}
          onChange={(coversAllCardCosts) => updateChoices({ coversAllCardCosts })}
        />
      ) : null}
      {venue.acquirerMarginPct === null ? (
        <ListRow
          title={CAPS_LABEL}
          subtitle="Lower bank fees could shrink the rise. First enter your provider’s margin: what it charges on top of interchange."
          onPress={() => navigation.navigate('Routing', { venueId: venue.id })}
        />
      ) : (
        <SwitchRow
          label={CAPS_LABEL}
          hint={describeCaps(plan)}
          isOn={choices.includeCaps}
          onChange={(includeCaps) => updateChoices({ includeCaps })}
        />
      )}
    </ListCard>
  );
}
