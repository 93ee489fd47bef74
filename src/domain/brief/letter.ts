import type { NegotiatingPosition } from './position';
import { BRIEF_SECTIONS, writeSections, type BriefSection } from './sections';

/** Writes the letter from those of `sections` that `position` supports. */
export function writeLetter(
  position: NegotiatingPosition,
  sections: readonly BriefSection[],
): string {
  const { name } = position.venue;
  const contents = writeSections(position);
  const paragraphs = BRIEF_SECTIONS.filter((section) => sections.includes(section))
    .map((section) => contents[section].text)
    .filter((text) => text !== null);
  return [
    'Dear Merchant Services team,',
    `I am writing to ask for a review of the card fees we pay at ${name}.`,
    ...paragraphs,
    'We would like to keep our business with you, and I look forward to your reply.',
    `Kind regards,\n${name}`,
  ].join('\n\n');
}
