const SIZE_NAME =
  'x?s|m|x?l|r|sml?|small|med|medium|reg|regular|lge?|lrg|(?:extra )?large|tall|grande|venti|jumbo|' +
  'single|double|half|full|whole|slice|cup|mug|pot|bowl|glass|gls|bottle|btl|carafe|jug|pint|' +
  'middy|schooner|entr[eé]e|main|family|hot|iced|(?:eat|dine)[ -]in|take[ -]?away';
const MEASURE = '\\d+(?:\\.\\d+)? ?(?:oz|ml|cl|l|g|kg|cm|inch|pcs?|["”])';
const SIZE = `(?:${SIZE_NAME}|${MEASURE})`;
const SEPARATOR = '[\\s/|(),.:·•–—-]';

const TRAILING_SIZE = new RegExp(`(?:^|${SEPARATOR})(${SIZE})${SEPARATOR}*$`, 'i');
const SIZE_WITH_MEASURE = new RegExp(`^(?:${SIZE_NAME}) \\(?${MEASURE}\\)?$`, 'i');

interface SizeWord {
  text: string;
  startIndex: number;
}

/** Finds the sizes that end `text`: `S` and `L` in "Coffee S / L". */
export function findTrailingSizes(text: string): SizeWord[] {
  if (SIZE_WITH_MEASURE.test(text.trim())) {
    return [{ text: text.trim().replace(/[()]/g, ''), startIndex: text.search(/\S/) }];
  }
  const match = TRAILING_SIZE.exec(text);
  if (!match) return [];
  const startIndex = text.indexOf(match[1]!, match.index);
  return [...findTrailingSizes(text.slice(0, startIndex)), { text: match[1]!, startIndex }];
}
