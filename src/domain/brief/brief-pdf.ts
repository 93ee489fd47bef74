import { escape } from 'html-escaper';

import { formatDate, type IsoDate } from '../date';
import { buildFileName } from '../export/file-name';
import { getPdfPage, renderHtmlDocument } from '../export/pdf-page';
import type { VenueDetails } from '../venue';
import { splitParagraphs, type ParagraphLine } from './paragraphs';

const SUBJECT = 'Review of card fees';

const LETTER_CSS = `
body { line-height: 1.5; }
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 24pt;
  padding-bottom: 10pt;
  border-bottom: 0.75pt solid;
}
h1 { min-width: 0; font-size: 18pt; font-weight: normal; line-height: 1.25; }
time { white-space: nowrap; }
h2 { margin: 28pt 0 14pt; font-size: 11pt; }
section { margin-bottom: 11pt; break-inside: avoid; }
p { white-space: pre-wrap; }
.bullet { display: list-item; margin: 3pt 0 0 18pt; }`;

function renderLine({ text, isBullet }: ParagraphLine): string {
  return `<p${isBullet ? ' class="bullet"' : ''}>${escape(text)}</p>`;
}

function renderParagraph(lines: ParagraphLine[]): string {
  return `<section>${lines.map(renderLine).join('')}</section>`;
}

/** Lays out the plain `text` of a brief under a dated letterhead. */
export function createBriefPdf(
  venue: Pick<VenueDetails, 'name' | 'currency'>,
  text: string,
  today: IsoDate,
) {
  const page = getPdfPage(venue.currency);
  const bodyHtml = [
    `<header><h1>${escape(venue.name)}</h1><time>${formatDate(today)}</time></header>`,
    `<h2>${SUBJECT}</h2>`,
    ...splitParagraphs(text).map(renderParagraph),
  ].join('\n');
  const title = `${venue.name}: ${SUBJECT}`;
  return {
    fileName: buildFileName([venue.name, 'card fee review'], today, 'pdf'),
    html: renderHtmlDocument({ title, page, css: LETTER_CSS, bodyHtml }),
    page,
  };
}
