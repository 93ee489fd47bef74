import { boolean, object, string, type InferType } from 'yup';

import { VENUE_MODES } from '@/domain/venue';
import { amountRule, createNameRule } from '../rules';

export const venueSchema = object({
  name: createNameRule('Enter your venue’s name.'),
  mode: string().oneOf(VENUE_MODES).required(),
  currency: string()
    .trim()
    .uppercase()
    .defined()
    .matches(/^[A-Z]{3}$/, 'Enter a three-letter code, such as AUD or EUR.'),
  gstInclusive: boolean().required(),
  monthlyCardTurnover: amountRule.required('Enter your card sales for a typical month.'),
});

export type VenueFormValues = InferType<typeof venueSchema>;
