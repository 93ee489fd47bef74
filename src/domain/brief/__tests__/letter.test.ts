import { writeLetter } from '../letter';
import { BRIEF_SECTIONS } from '../sections';
import { buildPosition } from './build-position';

// Yearly sales are 12 × $157,800 ÷ 0.91 = $2,080,879, and the debit cap is 8c ÷ $18.50 = 0.4324%.
// Caps: 42% × (1.25% − 1.0324%) + 27% × (1.60% − 0.90%) of sales = $5,834.
// Routing: 42% × 90% × (1.0324% − 0.60%) of sales = $3,401.
const CAFE_LETTER = `Dear Merchant Services team,

I am writing to ask for a review of the card fees we pay at Wattle Street Café.

Our statement for Nov 2026 shows $2,084.50 in fees on $157,800.00 of card sales, an effective rate of 1.32%.

Our rate is 0.33 percentage points above the benchmark of 0.99% (Published small business rate). At our turnover, that costs us about $6,267 a year.

We estimate that we pay $5,834 a year more than the current interchange caps plus a margin of 0.60%. Routing dual-network debit cards through eftpos, which costs us less, would save a further $3,401 a year.

Could you please:
• Match the benchmark rate of 0.99%.
• Pass the cuts to the interchange caps on to our rates.
• Turn on least-cost routing for our debit card payments.
• Quote us an interchange-plus plan, with your margin shown separately.
• Explain the $105.93 of other fees on our statement for Nov 2026.

We would like to keep our business with you, and I look forward to your reply.

Kind regards,
Wattle Street Café`;

test('writes the sample café’s letter', () => {
  expect(writeLetter(buildPosition(), BRIEF_SECTIONS)).toBe(CAFE_LETTER);
});

test('orders the sections the same way whatever the order of selection', () => {
  expect(writeLetter(buildPosition(), [...BRIEF_SECTIONS].reverse())).toBe(CAFE_LETTER);
});

test('leaves out a section that is not selected', () => {
  expect(writeLetter(buildPosition(), ['EFFECTIVE_RATE'])).not.toContain('benchmark');
});

test('adds nothing for a section that lacks its figures', () => {
  const position = buildPosition({ mix: null, statement: null });

  expect(writeLetter(position, BRIEF_SECTIONS)).toBe(writeLetter(position, []));
});

test('writes amounts in the venue’s currency', () => {
  const letter = writeLetter(buildPosition({ venue: { currency: 'EUR' } }), BRIEF_SECTIONS);

  expect(letter).toBe(CAFE_LETTER.replaceAll('$', '€'));
});
