import { string } from 'yup';

import { formatMoney, MAX_PRICE_CENTS, parseAmountCents, parsePriceCents } from '@/domain/money';
import { MAX_RATE_PCT } from '@/domain/payment-mix';
import { parsePercent } from '@/domain/percent';

// Form values are the text as typed. A rule checks that the text parses; the form's mapping then
// parses it. These rules accept blank text: add `.required(message)` where a value is needed.

export const MAX_NAME_LENGTH = 120;

/** Accepts text that `parse` turns into a value for which `isAllowed` holds. */
export function createParsedRule<Value>(
  parse: (text: string) => Value | null,
  message: string,
  isAllowed: (value: Value) => boolean = () => true,
) {
  return string()
    .trim()
    .defined()
    .test('parsed', message, (text) => {
      const value = parse(text);
      return text === '' || (value !== null && isAllowed(value));
    });
}

export function createNameRule(requiredMessage: string) {
  return string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
}

export function getPriceMessage(currency: string): string {
  return `Enter a price between ${formatMoney(0, currency)} and ${formatMoney(MAX_PRICE_CENTS, currency)}.`;
}

export function createPriceRule(currency: string) {
  return createParsedRule(parsePriceCents, getPriceMessage(currency));
}

export const amountRule = createParsedRule(
  parseAmountCents,
  'Enter an amount of 0 or more, such as 50,000.',
);

export const rateRule = createParsedRule(
  parsePercent,
  `Enter a rate from 0 to ${MAX_RATE_PCT}%.`,
  (ratePct) => ratePct <= MAX_RATE_PCT,
);

export const shareRule = createParsedRule(
  parsePercent,
  'Enter a share from 0 to 100%.',
  (sharePct) => sharePct <= 100,
);

/** Parses text that a required rule has accepted. */
export function parseValidated<Value>(parse: (text: string) => Value | null, text: string): Value {
  const value = parse(text);
  if (value === null) throw new Error(`text must pass its form rule, received "${text}"`);
  return value;
}
