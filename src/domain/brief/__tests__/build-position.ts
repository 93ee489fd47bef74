import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import { DEFAULT_CAP_RATES } from '../../routing/cap';
import { calculatePosition } from '../position';

/** The sample café in January 2027, with overrides. A null `mix` or `statement` removes it. */
export function buildPosition({ venue = {}, mix = {}, statement = {} } = {}) {
  return calculatePosition(
    {
      ...CAFE_DETAILS,
      id: 'venue',
      acquirerMarginPct: 0.6,
      dualNetworkSharePct: 90,
      isRoutingEnabled: false,
      hasOptedIntoCaps: false,
      paymentMix: mix && { ...CAFE_PAYMENT_MIX, ...mix },
      ...venue,
    },
    statement ? { ...CAFE_STATEMENTS.at(-1), ...statement } : undefined,
    DEFAULT_CAP_RATES,
    '2027-01-08',
  );
}
