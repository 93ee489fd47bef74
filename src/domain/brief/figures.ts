const MONTH_NAMES = [
  'January|February|March|April|May|June|July|August|September|October|November|December',
  'Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec',
];
const MONTH = `(?:${MONTH_NAMES.join('|')})\\b`;
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';

/** `1 Nov 2026`, `1st May`, `May 1`, `Nov 2026` or `November`, but not the verb in `May I`. */
const DATE = [
  `\\b${DAY} ${MONTH}(?: \\d{4})?`,
  `\\b${MONTH} (?:\\d{4}|${DAY}(?:, \\d{4})?)\\b`,
  `\\b(?!May (?:I|we)\\b)${MONTH}`,
].join('|');

/** `one` is left out, because it is usually a pronoun. */
const NUMBER_WORDS = `two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
  hundred thousand million half double twice`.split(/\s+/);
const NUMBER_WORD = NUMBER_WORDS.map(
  (word) => `[${word.charAt(0).toUpperCase()}${word.charAt(0)}]${word.slice(1)}`,
).join('|');

const CURRENCY = '(?:(?:\\b[A-Z]{1,3})?\\$|[€£¥₹]|\\b[A-Z]{3}\\b) ?';
/** `2,084.50`, `8c`, `0491 570 006` or a reference such as `MID4471`. */
const DIGITS = '(?:\\B\\.|\\b[A-Za-z]*)\\d\\w*(?:[.,:/ –-]\\d\\w*)*';
const UNIT_WORD =
  'per ?cent|(?:percentage |basis )?points?|cents?|dollars?|thousand|million|(?:day|week|month|year)s?';
const UNIT = `(?: ?[%€£]|[ -](?:${UNIT_WORD})\\b)`;
const BASIS = ' (?:a|per|each|every) (?:sale|transaction|day|week|month|quarter|year)\\b';
const QUANTITY = `(?:[−+]|\\B-)?(?:${CURRENCY})?(?:${DIGITS}|\\b(?:${NUMBER_WORD})\\b)${UNIT}*(?:${BASIS})?`;

const FIGURE_PATTERN = new RegExp(`${DATE}|${QUANTITY}`, 'g');
const MONTH_PATTERN = new RegExp(MONTH);
const LIST_NUMBER_PATTERN = /^ ?\d{1,2}[.)] /gm;

function extractFigures(text: string): string[] {
  const plainText = text.replace(/[^\S\n]+/g, ' ').replace(LIST_NUMBER_PATTERN, '');
  return plainText.match(FIGURE_PATTERN) ?? [];
}

/** Removes the differences of spelling that cannot change what `figure` means. */
function normalizeFigure(figure: string): string {
  return figure
    .replace(MONTH_PATTERN, (month) => month.slice(0, 3))
    .replace(/ ?(?:per ?cent|%)/, '%')
    .replace(/ (?:per|each|every) /, ' a ')
    .toLowerCase();
}

/** Returns each distinct amount, rate, count and date in `text`, with its unit, in text order. */
export function listFigures(text: string): string[] {
  return [...new Set(extractFigures(text))];
}

/**
 * Returns whether both texts state the same figures in the same order. The order counts because
 * two figures that swap positions also swap meanings.
 */
export function hasSameFigures(leftText: string, rightText: string): boolean {
  const serializeFigures = (text: string) => extractFigures(text).map(normalizeFigure).join('\n');
  return serializeFigures(leftText) === serializeFigures(rightText);
}
