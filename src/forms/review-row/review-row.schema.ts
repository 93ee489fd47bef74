import { object, type InferType } from 'yup';

import { createNameRule, createPriceRule, getPriceMessage } from '../rules';

export function createReviewRowSchema(currency: string) {
  return object({
    name: createNameRule('Enter the item’s name.'),
    price: createPriceRule(currency).required(getPriceMessage(currency)),
  });
}

export type ReviewRowFormValues = InferType<ReturnType<typeof createReviewRowSchema>>;
