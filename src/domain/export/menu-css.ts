// iOS and Android print with different engines, so these rules avoid what either lacks in print:
// columns, repeated table headers, fixed footers and `break-after`.
export const MENU_CSS = `
body { font-family: Palatino, 'Palatino Linotype', 'Noto Serif', serif; line-height: 1.3; }
h1, h2, h3 { font-weight: normal; }

header { padding-bottom: 18pt; border-bottom: 2.5pt double #0b3f3b; text-align: center; }
h1 { color: #0b3f3b; font-size: 32pt; line-height: 1.15; }
header p { margin-top: 6pt; color: #536562; font-size: 13pt; font-style: italic; }
header + .block { padding-top: 6pt; }

h2 {
  display: flex;
  align-items: center;
  padding: 18pt 0 2pt;
  color: #0b5f58;
  font-size: 11pt;
  font-weight: bold;
  letter-spacing: 0.18em;
  overflow-wrap: anywhere;
  text-transform: uppercase;
}
h2::after { content: ''; flex: 1; margin-left: 10pt; border-top: 0.75pt solid #0b5f58; }

.block { break-inside: avoid; page-break-inside: avoid; }
.item { padding-top: 7pt; }
.row { display: flex; align-items: baseline; font-size: 12.5pt; }
h3 { font-size: inherit; }
.text { min-width: 0; }
.leader { flex: 1 0 14pt; margin: 0 5pt; border-bottom: 1pt dotted #a7b9b6; }
.price { font-variant-numeric: lining-nums tabular-nums; text-align: right; white-space: nowrap; }
.variant { padding: 2pt 0 0 14pt; font-size: 11pt; }
.description, .extras { padding: 1pt 72pt 0 0; color: #536562; font-size: 10pt; }
.description { font-style: italic; white-space: pre-line; }
.extra { display: inline-block; max-width: 100%; margin-right: 12pt; }

.sizes { margin: 6pt 0 0; padding-bottom: 7pt; border-radius: 4pt; background: #f1f6f5; }
.sizes, .block > .item, h2 { padding-left: 8pt; padding-right: 8pt; }
.labels {
  justify-content: flex-end;
  margin-bottom: -6pt;
  padding-top: 7pt;
  color: #536562;
  font-size: 8pt;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.labels span, .sizes .price + .price { flex: none; width: 78pt; text-align: right; }

footer {
  margin-top: 24pt;
  padding-top: 12pt;
  border-top: 2.5pt double #0b3f3b;
  font-size: 10.5pt;
  text-align: center;
}
.tax { padding-top: 2pt; color: #536562; font-size: 10pt; font-style: italic; }`;
