import type { IsoDate } from '../date';
import type { VenueMode } from '../venue';

export const SCENARIOS = ['NO_SURCHARGE', 'SURCHARGE'] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const SCENARIO_LABELS: Record<Scenario, string> = {
  NO_SURCHARGE: 'No surcharge',
  SURCHARGE: 'Keep surcharge',
};

const SURCHARGE_END_DATE: IsoDate = '2026-10-01';

/** True for a scenario that the venue may no longer put into practice. */
export function isComparisonOnly(scenario: Scenario, mode: VenueMode, today: IsoDate): boolean {
  return scenario === 'SURCHARGE' && mode === 'AU2026' && today >= SURCHARGE_END_DATE;
}
