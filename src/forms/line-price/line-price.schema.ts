import { object } from 'yup';

import { createPriceRule, getPriceMessage } from '../rules';

export function createLinePriceSchema(currency: string) {
  return object({ price: createPriceRule(currency).required(getPriceMessage(currency)) });
}
