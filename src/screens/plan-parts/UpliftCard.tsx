import { useState } from 'react';

import { ResultCard, ResultLink } from '@/components/ResultCard';
import { Text } from '@/components/Text';
import { formatPercent } from '@/domain/percent';
import { calculateUplift, type Uplift, type UpliftInputs } from '@/domain/pricing/uplift';
import { formatUplift } from './plan-text';
import { WorkingSheet } from './WorkingSheet';

function explainNoRise({ scenario }: UpliftInputs, uplift: Uplift): string {
  if (uplift.blendedCostPct === 0) return 'Your payment mix has no card costs to cover.';
  if (scenario === 'SURCHARGE')
    return 'Surcharges would cover all your card costs, so prices can stay.';
  const reason =
    uplift.recoveredCostPct === 0
      ? 'You didn’t surcharge, so there is nothing to replace.'
      : 'The caps save you more than the surcharges you lose.';
  if (uplift.upliftPct === 0) return reason;
  return `${reason} You have room to lower prices by ${formatPercent(-uplift.upliftPct)}.`;
}

function explainRise({ scenario }: UpliftInputs, uplift: Uplift): string {
  const { blendedCostPct, recoveredCostPct, modelledCostPct } = uplift;
  if (scenario === 'SURCHARGE') {
    return 'This covers the cards you don’t surcharge: a cost you used to absorb, which “No surcharge” leaves with you.';
  }
  const cost = `Cards cost ${formatPercent(blendedCostPct)} of all sales`;
  if (modelledCostPct < blendedCostPct) {
    return `${cost}, or ${formatPercent(modelledCostPct)} with the caps. The rise counts that saving.`;
  }
  if (recoveredCostPct < blendedCostPct) {
    return `${cost}. The rise replaces the ${formatPercent(recoveredCostPct)} that surcharges covered.`;
  }
  return `${cost}. The rise is a little higher because fees apply to the rise too.`;
}

export function UpliftCard({ inputs, currency }: { inputs: UpliftInputs; currency: string }) {
  const [isShowingWorking, setIsShowingWorking] = useState(false);
  const uplift = calculateUplift(inputs);
  const isRiseNeeded = uplift.upliftPct > 0;
  const workingLink = <ResultLink label="Show working" onPress={() => setIsShowingWorking(true)} />;
  return (
    <>
      <ResultCard
        label={isRiseNeeded ? 'Price rise needed' : 'Your prices can stay'}
        figure={formatUplift(uplift.upliftPct)}
        labelAccessory={isRiseNeeded ? null : workingLink}
        figureAccessory={isRiseNeeded ? workingLink : null}
      >
        <Text variant="hint" color="$onResult">
          {isRiseNeeded ? explainRise(inputs, uplift) : explainNoRise(inputs, uplift)}
        </Text>
      </ResultCard>
      {isShowingWorking ? (
        <WorkingSheet
          inputs={inputs}
          currency={currency}
          onClose={() => setIsShowingWorking(false)}
        />
      ) : null}
    </>
  );
}
