import { escape } from 'html-escaper';
import { getCategoryLabel } from '../menu/menu';
import type { PriceLine } from '../menu/price-line';
import { formatMoney, formatSignedMoney } from '../money';
import { describeTaxBasis, type VenueDetails } from '../venue';
import { MENU_CSS } from './menu-css';
import { listMenuSections, type MenuBlock, type PrintedItem } from './menu-layout';
import { getPdfPage, renderHtmlDocument } from './pdf-page';

interface PrintedMenu {
  venue: VenueDetails;
  menuName: string;
  /** Each line's `priceCents` is printed. */
  lines: readonly PriceLine[];
  /** Blank for none. */
  footerLine: string;
}

function formatPrice({ priceCents, type }: PriceLine, currency: string): string {
  if (priceCents === 0) return type === 'EXTRA' ? '(no charge)' : 'Free';
  return (type === 'EXTRA' ? formatSignedMoney : formatMoney)(priceCents, currency);
}

function renderPrice(line: PriceLine, currency: string): string {
  return `<span class="price">${escape(formatPrice(line, currency))}</span>`;
}

function renderPricesAfterLeader(lines: PriceLine[], currency: string): string {
  const pricesHtml = lines.map((line) => renderPrice(line, currency)).join('');
  return `<span class="leader"></span>${pricesHtml}`;
}

function renderLabel(line: PriceLine): string {
  return `<span class="text">${escape(line.label!)}</span>`;
}

function renderVariantRow(line: PriceLine, currency: string): string {
  return `<div class="row variant">${renderLabel(line)}${renderPricesAfterLeader([line], currency)}</div>`;
}

function renderExtras(extras: PriceLine[], currency: string): string {
  const parts = extras.map(
    (line) => `<span class="extra">${renderLabel(line)} ${renderPrice(line, currency)}</span>`,
  );
  return parts.length > 0 ? `<p class="extras">${parts.join('')}</p>` : '';
}

function renderItem(item: PrintedItem, hasColumns: boolean, currency: string): string {
  const variantRows = hasColumns ? [] : item.prices.filter((line) => line.type === 'VARIANT');
  const pricesHtml = variantRows.length > 0 ? '' : renderPricesAfterLeader(item.prices, currency);
  return [
    '<div class="item">',
    `<div class="row"><h3 class="text">${escape(item.name)}</h3>${pricesHtml}</div>`,
    item.description ? `<p class="description">${escape(item.description)}</p>` : '',
    ...variantRows.map((line) => renderVariantRow(line, currency)),
    renderExtras(item.extras, currency),
    '</div>',
  ].join('');
}

function renderBlockItems({ columnLabels, items }: MenuBlock, currency: string): string {
  const hasColumns = columnLabels.length > 0;
  const itemsHtml = items.map((item) => renderItem(item, hasColumns, currency)).join('');
  if (!hasColumns) return itemsHtml;
  const labelsHtml = columnLabels.map((label) => `<span>${escape(label)}</span>`).join('');
  return `<div class="sizes"><div class="row labels">${labelsHtml}</div>${itemsHtml}</div>`;
}

/** A heading goes inside its first block, so that it cannot be left at the foot of a page. */
function renderBlockContents({ lines, venue }: PrintedMenu): string[] {
  const sections = listMenuSections(lines, venue.currency);
  const hasCategories = sections.some(({ category }) => category !== '');
  return sections.flatMap(({ category, blocks }) => {
    const headingHtml = hasCategories ? `<h2>${escape(getCategoryLabel(category))}</h2>` : '';
    return blocks.map(
      (block, index) => (index === 0 ? headingHtml : '') + renderBlockItems(block, venue.currency),
    );
  });
}

function renderFooter({ venue, footerLine }: PrintedMenu): string {
  const text = footerLine.trim();
  const lineHtml = text === '' ? '' : `<p>${escape(text)}</p>`;
  return `<footer>${lineHtml}<p class="tax">All prices ${describeTaxBasis(venue)}.</p></footer>`;
}

export function renderMenuHtml(menu: PrintedMenu): string {
  const { venue, menuName } = menu;
  const blockContents = renderBlockContents(menu);
  // The footer goes inside the last block, so that it is never alone on a page.
  blockContents.push((blockContents.pop() ?? '') + renderFooter(menu));
  const blocksHtml = blockContents
    .map((contentHtml) => `<div class="block">${contentHtml}</div>`)
    .join('\n');
  return renderHtmlDocument({
    title: `${venue.name}: ${menuName}`,
    page: getPdfPage(venue.currency),
    css: MENU_CSS,
    bodyHtml: `<header><h1>${escape(venue.name)}</h1><p>${escape(menuName)}</p></header>\n${blocksHtml}`,
  });
}
