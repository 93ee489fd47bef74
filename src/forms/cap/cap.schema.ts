import { object, string, type InferType } from 'yup';

import { parseCount } from '@/domain/count';
import { parseDayFirstDate } from '@/domain/parse-date';
import { CARD_RAIL_KINDS } from '@/domain/payment-mix';
import type { CapRate } from '@/domain/routing/cap';
import { dateRule } from '../date-rule';
import { createParsedRule, rateRule } from '../rules';

const MAX_FIXED_CENTS = 100;
const MAX_NOTE_LENGTH = 200;

/** A cap may not share both its rail and its date with one of `otherCaps`. */
export function createCapSchema(otherCaps: readonly CapRate[]) {
  return object({
    rail: string().oneOf(CARD_RAIL_KINDS).required(),
    percent: rateRule.required('Enter the cap, such as 0.30.'),
    fixedCents: createParsedRule(
      parseCount,
      `Enter whole cents from 0 to ${MAX_FIXED_CENTS}.`,
      (cents) => cents <= MAX_FIXED_CENTS,
    ),
    effectiveFrom: dateRule
      .required('Enter the date that the cap starts.')
      .test('unique', 'This card type already has a cap from that date.', (text, { parent }) => {
        const date = parseDayFirstDate(text);
        return !otherCaps.some((cap) => cap.rail === parent.rail && cap.effectiveFrom === date);
      }),
    note: string()
      .trim()
      .defined()
      .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`),
  });
}

export type CapFormValues = InferType<ReturnType<typeof createCapSchema>>;
