const MASK_CHARACTER = '#';
const NUMBER = '\\d+(?:[.,]\\d+)?';
const UNIT =
  'k?g|gm|grams?|ml|cl|ltr?|litres?|oz|lbs?|cm|inch(?:es)?|pcs?|pes|pieces?|pack|pk|kj|k?cal|' +
  'mins?|minutes|hours?|hrs?|days?|years?|yrs?|people|off';
const STREET_TYPE =
  'st|street|rd|road|ave?|avenue|lane|ln|drive|dr|pde|parade|hwy|highway|blvd|place|pl|tce|terrace';

const NON_PRICE_PATTERNS = [
  // Weights, volumes, counts and percentages.
  new RegExp(`${NUMBER}(?: ?- ?${NUMBER})? ?(?:(?:${UNIT})(?![\\p{L}-])|[%"”°])`, 'giu'),
  /(?<![\d.,$])[0-2](?:[.,]\d+)? ?l\b/gi,
  /\(\d+\)|\b\d+ ?x\b|\bx ?\d+\b|\b[13]\/[2-48](?= \p{L})/giu,
  // Times and dates.
  /\b(?:\d{1,2}(?:[.:]\d\d)? ?(?:-|–|to) ?)?\d{1,2}(?:[.:]\d\d)? ?(?:[ap]\.?m|h|uhr|noon)\b/gi,
  /\b\d{1,2}:\d\d\b|\b24\/7\b|\b\d{1,2}([./])\d{1,2}\1(?:19|20)\d\d\b/g,
  /\b(?:breakfast|lunch|dinner|served|available|open) from \d{1,2}(?:\.[03]0)?(?![.,]?\d)/gi,
  // Phone numbers.
  /(?<![\d.,])(?:\+\d{1,3} |\(\d{2,4}\)|0\d|1[38]00 )[\d ().-]{5,}\d/g,
  /\b\d{4} \d{4}\b|\b(?:\d{3}[ .-])?\d{3}[.-]\d{4}\b/g,
  // Addresses. A price after the street type makes it a numbered dish: "12 Rocky Road 5.50".
  new RegExp(
    `(?<![\\d.,$])[\\d/-]+[a-z]?,? (?:[\\p{L}']+ ){1,3}(?:${STREET_TYPE})\\b(?![ .$]*\\d{1,2}\\b).*`,
    'giu',
  ),
  /\b(?:NSW|VIC|QLD|SA|WA|TAS|NT|ACT),? \d{4}\b|(?:stra(?:ss|ß)e|str\.) \d+/gi,
  // Numbers that count or identify something.
  /(?:#|\b(?:no|nr|shop|level|unit|suite|page|table|serves|feeds|any|and|with|of|(?<!\d )for|est|since|ages?)\b\.? ?)\d+(?:-\d+)?\b(?![.,]\d)/gi,
  // The quantity in "Wings 6 for 9".
  /(?<![\d.,$])\d+(?= for \$?\d)/g,
];

const CLOCK_RANGE =
  /(?<![\d.,$€£])(\d{1,2})(?:\.(?:00|15|30|45))? ?(?:-|–|to) ?(\d{1,2})(?:\.(?:00|15|30|45))?(?![.,]?\d)/g;

const maskText = (text: string) => MASK_CHARACTER.repeat(text.length);

/** "7.30 - 3.00" is a range of hours, whereas "4.00 - 5.00" is more likely two prices. */
function maskClockRange(range: string, startText: string, endText: string): string {
  const [startHour, endHour] = [Number(startText), Number(endText)];
  const isHours = startHour >= 5 && startHour <= 24 && endHour <= 24 && endHour !== startHour + 1;
  return isHours ? maskText(range) : range;
}

/** Overwrites the numbers that cannot be prices. Every other character keeps its index. */
export function maskNonPrices(text: string): string {
  return NON_PRICE_PATTERNS.reduce(
    (maskedText, pattern) => maskedText.replace(pattern, maskText),
    text,
  ).replace(CLOCK_RANGE, maskClockRange);
}
