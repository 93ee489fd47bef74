import { formatMoney, formatWholeMoney } from '../money';
import { isCardRail, RAIL_LABELS, type PaymentMix, type PaymentRail } from '../payment-mix';
import { formatPercent, formatSignedPercent } from '../percent';
import { calculateBaseUplift } from '../pricing/uplift';
import type { Venue } from '../venue';
import { calculateMixCardRatePct } from './mix-check';
import type { VenueFigures } from './venue-figures';

export interface FigureChange {
  label: string;
  /** Null when the venue has no such figure yet. */
  before: string | null;
  after: string;
}

interface FigureChanges {
  totals: FigureChange[];
  rates: FigureChange[];
  /** Empty when every share stays the same. */
  shares: FigureChange[];
}

type CurrentFigures = Pick<Venue, 'currency' | 'monthlyCardTurnoverCents' | 'paymentMix'>;

function listTotalChanges(venue: CurrentFigures, figures: VenueFigures): FigureChange[] {
  const { currency } = venue;
  const compareMixes = (label: string, formatValue: (mix: PaymentMix) => string) => ({
    label,
    before: venue.paymentMix && formatValue(venue.paymentMix),
    after: formatValue(figures.paymentMix),
  });
  return [
    {
      label: 'Monthly turnover',
      before: formatWholeMoney(venue.monthlyCardTurnoverCents, currency),
      after: formatWholeMoney(figures.monthlyCardTurnoverCents, currency),
    },
    compareMixes('Average sale', (mix) => formatMoney(mix.averageTransactionCents, currency)),
    compareMixes('Fees, of card sales', (mix) => formatPercent(calculateMixCardRatePct(mix))),
    compareMixes('Price rise needed', (mix) =>
      formatSignedPercent(calculateBaseUplift(mix).upliftPct),
    ),
  ];
}

/** Compares the card rails that have a share before or after. */
function listRailChanges(
  currentMix: PaymentMix | null,
  newMix: PaymentMix,
  formatValue: (rail: PaymentRail) => string,
): FigureChange[] {
  return newMix.rails.filter(isCardRail).flatMap((rail) => {
    const currentRail = currentMix?.rails.find(({ kind }) => kind === rail.kind);
    if (rail.sharePct === 0 && !currentRail?.sharePct) return [];
    const before = currentRail ? formatValue(currentRail) : null;
    return { label: RAIL_LABELS[rail.kind], before, after: formatValue(rail) };
  });
}

function formatRailRate({ ratePct, fixedFeeCents }: PaymentRail, currency: string): string {
  const fixedFee = fixedFeeCents > 0 ? ` + ${formatMoney(fixedFeeCents, currency)}` : '';
  return `${formatPercent(ratePct)}${fixedFee}`;
}

/** Lists what writing `figures` would change on `venue`, formatted for display. */
export function listFigureChanges(venue: CurrentFigures, figures: VenueFigures): FigureChanges {
  const compareRails = (formatValue: (rail: PaymentRail) => string) =>
    listRailChanges(venue.paymentMix, figures.paymentMix, formatValue);
  const shares = compareRails((rail) => formatPercent(rail.sharePct, 1));
  return {
    totals: listTotalChanges(venue, figures),
    rates: compareRails((rail) => formatRailRate(rail, venue.currency)),
    shares: shares.some(({ before, after }) => before !== after) ? shares : [],
  };
}
