// What a piece of text is, judged by its words alone. The word lists are English.

const createWordSet = (words: string) => new Set(words.trim().split(/\s+/));

const HEADING_WORDS = createWordSet(`
  all and appetisers appetizers bar beer beers beverages bites bowls breakfast brunch burgers cakes
  classics cocktails coffee coffees cold day dessert desserts dinner drinks entrees extras food hot
  iced juices kids light lunch mains menu our pasta pastries pizza pizzas plates red salads
  sandwiches share sides smoothies snacks soft soups sparkling special specials starters sweets tea
  teas the to toasties todays white wine wines wraps
`);

const SCHEDULE_WORDS = createWordSet(`
  and closed closes daily day days every holiday holidays hours kitchen open opening opens public
  to trading week weekdays weekend weekends mon monday tue tues tuesday wed wednesday thu thur thurs
  thursday fri friday sat saturday sun sunday
`);

const NOTICE =
  /\b(?:surcharges?|minimum|min spend|please|subject to|gst|abn|wi-?fi|password|vouchers?|follow us|call us|phone|tel|ph|fax|www)\b|@\w|\.com\b/i;
/** A price after one of these words is part of a sentence: "Refills are $2". */
const SENTENCE_ENDING =
  /(?:\b(?:are|is|an|of|over|under|than|at|by|costs?|save|spend|until|till?|after|before)|^a)$/i;
const ADD_ON = /^(?:add|extra|swap|upgrade|make it)\b/i;
const DESCRIPTION_OPENING = /^(?:served|comes|topped|with|choice of|your choice|w\/)/i;
const TRAILING_CONNECTOR = /(?:[,&+]|\b(?:and|with|on|of|in|or|w\/))$/i;
const LEADING_CONNECTOR = /^(?:&|and\b)/i;
const MIN_PROSE_WORD_COUNT = 7;

const splitWords = (text: string) => text.replace(/['’]/g, '').match(/\p{L}+/gu) ?? [];
const removeBrackets = (text: string) => text.replace(/\(.*\)/, '');
const startsInLowerCase = (text: string) => /^\P{L}*\p{Ll}/u.test(text);

function consistsOf(text: string, wordSet: ReadonlySet<string>): boolean {
  return splitWords(text.toLowerCase()).every((word) => wordSet.has(word));
}

export function getLetterCase(text: string): 'upper' | 'lower' | 'capitalized' {
  if (!/\p{Ll}/u.test(removeBrackets(text))) return 'upper';
  return startsInLowerCase(text) ? 'lower' : 'capitalized';
}

/** "Hot Drinks". Only a hint, since "Tea" can also be an item. */
export function isHeadingText(text: string): boolean {
  return consistsOf(text, HEADING_WORDS);
}

/** Opening days, contact details and conditions: a number beside them is no item's price. */
export function isNoticeText(text: string): boolean {
  return (
    NOTICE.test(removeBrackets(text)) ||
    SENTENCE_ENDING.test(text) ||
    consistsOf(text, SCHEDULE_WORDS)
  );
}

export function isAddOnText(text: string): boolean {
  return ADD_ON.test(text);
}

/** A list of ingredients or a long sentence, which is seldom a name. */
export function isProse(text: string): boolean {
  const mainText = removeBrackets(text);
  return (
    mainText.includes(',') ||
    DESCRIPTION_OPENING.test(mainText) ||
    splitWords(mainText).length >= MIN_PROSE_WORD_COUNT
  );
}

/** Prose, or several words that are mostly in lower case: "Eggs on toast" but not "Eggs on Toast". */
export function isSentence(text: string): boolean {
  const words = splitWords(text);
  const lowerCaseCount = words.filter(startsInLowerCase).length;
  return isProse(text) || (words.length >= 3 && lowerCaseCount > words.length / 2);
}

export function couldBeDescription(text: string): boolean {
  return !isAddOnText(text) && (isSentence(text) || startsInLowerCase(text));
}

/** Whether a line break between the two texts falls at a comma or a joining word. */
export function breaksAtConnector(upperText: string, lowerText: string): boolean {
  return TRAILING_CONNECTOR.test(upperText) || LEADING_CONNECTOR.test(lowerText);
}
