/** Each pair is a common recognition error and its correction. */
const CORRECTIONS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/…/g, '...'],
  // A dot leader read as a repeated letter: "wwwww 1.95".
  [/(^|[ .])([a-z])\2{3,}(?=[ .]|$)/g, '$1....'],
  // Letters read for digits: "4.5O", "1O.50", "4.OO", "l2.50".
  [/(?<=\d[.,])[oO]{2}\b/g, '00'],
  [/(?<=\d[.,]\d)[oO]\b|(?<=\d)[oO](?=[.,]\d)/g, '0'],
  [/\b[lI](?=\d[.,]\d\d\b)/g, '1'],
  // A dollar sign read as S, unless other letters show that it is a size: "S4.50 L5.50".
  [/\bS(?=\d+[.,]\d\d\b(?!.*\b[ML] ?\d))/g, '$'],
  // A space inside the last price: "4. 50".
  [/(\d) ?\. (\d[05])$/, '$1.$2'],
];

const DIETARY_CODE = '(?:vg?n?o?|ve|veg|gfo?|gfa|dfo?|nf|lg|n)';
const TRAILING_DIETARY_CODES = new RegExp(
  `(?:^|[ (\\[])${DIETARY_CODE}(?:[ ,/|()\\[\\]]+${DIETARY_CODE})*[)\\]]?$`,
  'i',
);
const PRICE_UNIT = /^(?:each|ea|pp|extra|per \w+)(?:$|\s*[,|/•·])/i;
const LIST_MARKER = /^(?:(?:#|no\.? ?)\d{1,3}[.):]?|[A-Z]?\d{1,3}[a-z]?[.):])(?!\d)\s*/i;
const LEADING_PUNCTUATION = /^[^\p{L}\d(&#]+/u;
const TRAILING_PUNCTUATION = /[^\p{L}\d)!?%"”,&]+$/u;
/** A lone letter at the end of a name is a misread dot leader or icon. */
const STRAY_LETTER = /(?:\.{2,} ?\p{L}{1,2}|(?<!\d) [a-z])$/u;
const PRICE_INTRODUCTION = /(?:^| )(?:for|from|only|just|price)$/i;

export function correctMisreadings(text: string): string {
  return CORRECTIONS.reduce(
    (corrected, [pattern, replacement]) => corrected.replace(pattern, replacement),
    text.trim(),
  );
}

const trimPunctuation = (text: string) =>
  text.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, '');

/** Removes bullets, list numbers, dot leaders and dietary codes. Empty when no word remains. */
export function cleanLabel(text: string): string {
  const label = [
    PRICE_UNIT,
    LIST_MARKER,
    STRAY_LETTER,
    PRICE_INTRODUCTION,
    TRAILING_DIETARY_CODES,
  ].reduce(
    (remainder, pattern) => trimPunctuation(remainder.replace(pattern, '')),
    trimPunctuation(text),
  );
  return /\p{L}.*\p{L}|\p{Lo}/u.test(label) ? label : '';
}
