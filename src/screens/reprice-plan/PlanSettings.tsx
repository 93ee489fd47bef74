import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { isComparisonOnly, SCENARIO_LABELS, SCENARIOS } from '@/domain/pricing/scenario';
import { useToday } from '@/hooks/useServices';
import { COMPARISON_ONLY_TEXT, formatRaisedShare } from '../plan-parts/plan-text';
import { CoverageNotice, VolumeNotice } from './PlanNotices';
import { RoundingTable } from './RoundingTable';
import type { Plan } from './usePlan';

function describeBalance({ choices, outcome, lines }: Plan): string {
  if (outcome.weeklyTargetCents === null) return 'Raises only what is needed, once you add volumes';
  if (!choices.isBalanced) return 'Raise only as many prices as you need';
  if (outcome.maxPricesCents === null) return 'Pick a rounding rule below to use it';
  return `Raise only what is needed: ${formatRaisedShare(outcome.raisedCount, lines.length)}`;
}

export function PlanSettings({ plan, isSecondRise }: { plan: Plan; isSecondRise: boolean }) {
  const { choices, updateChoices, venue, uplift } = plan;
  const today = useToday();
  const scenarioOptions = SCENARIOS.map((scenario) => ({
    value: scenario,
    label: SCENARIO_LABELS[scenario],
    hint: isComparisonOnly(scenario, venue.mode, today) ? COMPARISON_ONLY_TEXT : undefined,
  }));

  return (
    <>
      <SegmentedControl
        label="Scenario"
        options={scenarioOptions}
        value={choices.scenario}
        onChange={(scenario) => updateChoices({ scenario })}
      />
      {uplift.upliftPpb > 0 ? (
        <>
          {isSecondRise ? (
            <Notice tone="warning" icon="warning" title="This is a second rise.">
              This menu was already repriced for card costs.
            </Notice>
          ) : null}
          <Card paddingVertical="$xxs">
            <SwitchRow
              label="Balance prices"
              hint={describeBalance(plan)}
              isOn={choices.isBalanced}
              onChange={(isBalanced) => updateChoices({ isBalanced })}
            />
          </Card>
          <RoundingTable plan={plan} />
          <CoverageNotice plan={plan} />
          <VolumeNotice plan={plan} />
        </>
      ) : null}
    </>
  );
}
