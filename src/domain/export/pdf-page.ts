import { escape } from 'html-escaper';

/** In points. */
export interface PdfPage {
  width: number;
  height: number;
  margin: number;
}

const MARGIN_POINTS = 54;
const A4_PAGE: PdfPage = { width: 595, height: 842, margin: MARGIN_POINTS };
const LETTER_PAGE: PdfPage = { width: 612, height: 792, margin: MARGIN_POINTS };
const LETTER_CURRENCIES = ['USD', 'CAD'];

export function getPdfPage(currency: string): PdfPage {
  return LETTER_CURRENCIES.includes(currency) ? LETTER_PAGE : A4_PAGE;
}

interface HtmlDocument {
  /** Plain text. */
  title: string;
  page: PdfPage;
  /** Follows the base rules, so it may override them. */
  css: string;
  /** Markup in which the caller has escaped all user text. */
  bodyHtml: string;
}

/** Wraps `bodyHtml` in a printable document that may load no resource and run no script. */
export function renderHtmlDocument({ title, page, css, bodyHtml }: HtmlDocument): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>
@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body {
  background: #fff;
  color: #12211f;
  font: 11pt/1.4 Georgia, 'Noto Serif', serif;
  overflow-wrap: break-word;
}
@media screen {
  body { max-width: ${page.width}pt; margin: auto; padding: ${page.margin}pt; }
}
${css}
</style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}
