import { unescape } from 'html-escaper';

const CLOSING_TAG = /<\/(?:p|div|span|li|h\d|strong|b|em|i)>|<br\s*\/?>/i;
const BLOCK_TAG = /<\/?(?:p|div|li|h\d|br|td)\b[^<>]*>/gi;
const ANY_TAG = /<[^<>]*>/g;

/** Turns the HTML that online shops export into plain text, and leaves other text as it is. */
export function stripHtml(text: string): string {
  if (!CLOSING_TAG.test(text)) return text;
  return unescape(text.replace(BLOCK_TAG, ' ').replace(ANY_TAG, ''))
    .replace(/(?:&nbsp;|\s)+/g, ' ')
    .trim();
}
