const NEAR_POINT_PCT = 3;
const DEFAULT_REDUCTION_CENTS = 10;

/** Price points are whole dollars to $10, multiples of $5 to $100, then multiples of $10. */
function getPointSpacingCents(priceCents: number): number {
  if (priceCents <= 1000) return 100;
  return priceCents <= 10_000 ? 500 : 1000;
}

/** Returns the first price point at or above the old price if the new price exceeds it. */
export function findCrossedPoint(oldPriceCents: number, newPriceCents: number): number | null {
  const spacingCents = getPointSpacingCents(oldPriceCents);
  const pointCents =
    oldPriceCents + ((spacingCents - (oldPriceCents % spacingCents)) % spacingCents);
  return pointCents > 0 && newPriceCents > pointCents ? pointCents : null;
}

/** Returns the price point that `priceCents` is above by at most 3%. */
export function findPointJustBelow(priceCents: number): number | null {
  const excessCents = priceCents % getPointSpacingCents(priceCents);
  const pointCents = priceCents - excessCents;
  return excessCents > 0 && 100 * excessCents <= NEAR_POINT_PCT * pointCents ? pointCents : null;
}

/** Returns the price that "Lower" proposes. */
export function proposeLowerPrice(priceCents: number): number {
  return findPointJustBelow(priceCents) ?? Math.max(0, priceCents - DEFAULT_REDUCTION_CENTS);
}
