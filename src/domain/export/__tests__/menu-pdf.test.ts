import { buildItem } from '@dev/samples/builders';
import { CAFE_MENU_ITEMS } from '@dev/samples/cafe-menu';
import { CAFE_DETAILS } from '@dev/samples/venues';
import { listDraftLines } from '@test/support/plan-lines';
import { renderMenuHtml } from '../menu-html';
import { listMenuSections } from '../menu-layout';

const SCONE = buildItem({ name: 'Scone', priceCents: 450 });

function buildOptions(labels, priceCents = 500) {
  return labels.map((label) => ({ label, priceCents, sku: null, weeklyVolume: 0 }));
}

function buildSizedItem(labels, priceCents) {
  return buildItem({ name: 'Latte', variants: buildOptions(labels, priceCents) });
}

function renderHtml(items, { venue = {}, menuName = 'Lunch', footerLine = '' } = {}) {
  const lines = listDraftLines(items);
  return renderMenuHtml({ venue: { ...CAFE_DETAILS, ...venue }, menuName, lines, footerLine });
}

/** Returns the body's text runs, in order. */
function listTexts(html) {
  const bodyHtml = html.slice(html.indexOf('<body>'));
  return bodyHtml.split(/(?:\s*<[^>]+>\s*)+/).filter(Boolean);
}

const listBlocksHtml = (html) => html.split('<div class="block">').slice(1);

describe('listMenuSections', () => {
  const listBlocks = (items, currency = 'AUD') =>
    listMenuSections(listDraftLines(items), currency)[0].blocks;
  const listItemCounts = (items) => listBlocks(items).map((block) => block.items.length);

  test('puts adjacent items with the same sizes under one row of labels', () => {
    const item = buildSizedItem(['Small', 'Large']);

    expect(listItemCounts([item, item, SCONE, SCONE, item])).toEqual([2, 1, 1, 1]);
  });

  test('starts a new block when the sizes differ', () => {
    const items = [['S', 'L'], ['S', 'M'], ['S']].map((labels) => buildSizedItem(labels));

    expect(listItemCounts(items)).toEqual([1, 1, 1]);
  });

  test('repeats the labels in a long run, so that a page break cannot lose them', () => {
    expect(listItemCounts(Array(8).fill(buildSizedItem(['S', 'L'])))).toEqual([6, 2]);
  });

  test.each([
    ['five sizes', buildSizedItem(['1', '2', '3', '4', '5'])],
    ['a long label', buildSizedItem(['Table of ten', 'Room'])],
    ['a long price', buildSizedItem(['S', 'L'], 999_999)],
  ])('uses no columns for an item with %s', (_, item) => {
    expect(listBlocks([item], 'CHF')[0].columnLabels).toEqual([]);
  });
});

describe('renderMenuHtml', () => {
  test('prints the venue, category, sizes, description, extras and footer in order', () => {
    const html = renderHtml(CAFE_MENU_ITEMS.slice(0, 1), { footerLine: ' 10% on Sundays ' });

    expect(listTexts(html)).toEqual([
      ...['Wattle Street Café', 'Lunch', 'Coffee', 'Small', 'Regular', 'Large'],
      ...['Flat white', '$4.80', '$5.30', '$6.00', 'Double ristretto with steamed milk'],
      ...['Oat milk', '+$0.80', 'Extra shot', '+$0.60'],
      ...['10% on Sundays', 'All prices include GST.'],
    ]);
  });

  test('lists sizes that do not fit columns under the item', () => {
    const texts = listTexts(renderHtml([buildSizedItem(['Table of ten', 'Room'])]));

    expect(texts.slice(2, -1)).toEqual(['Latte', 'Table of ten', '$5.00', 'Room', '$5.00']);
  });

  test('words a price of 0', () => {
    const item = buildItem({ name: 'Babycino', extras: buildOptions(['Soy'], 0) });

    expect(listTexts(renderHtml([item])).slice(2, -1)).toEqual([
      'Babycino',
      'Free',
      'Soy',
      '(no charge)',
    ]);
  });

  test('heads items without a category when others have one', () => {
    expect(renderHtml([{ ...SCONE, category: 'Cabinet' }, SCONE])).toContain('<h2>Other items');
  });

  test('uses the venue’s currency and tax wording', () => {
    const venue = { mode: 'GENERAL', currency: 'EUR', gstInclusive: false };

    expect(listTexts(renderHtml([SCONE], { venue })).slice(-2)).toEqual([
      '€4.50',
      'All prices exclude tax.',
    ]);
  });

  test('escapes every piece of user text', () => {
    const text = '<x>&';
    const item = { category: text, name: text, description: text, extras: buildOptions([text]) };
    const items = [
      buildItem({ ...item, variants: buildOptions([text]) }),
      buildItem({ ...item, variants: buildOptions([text.repeat(5)]) }),
    ];

    const html = renderHtml(items, { venue: { name: text }, menuName: text, footerLine: text });

    expect(html).not.toContain('<x>');
    expect(html).toContain('&lt;x&gt;&amp;');
  });

  test('refers to no other resource', () => {
    expect(renderHtml(CAFE_MENU_ITEMS)).not.toMatch(/https?:|url\(|@import|src=|href=/);
  });

  test('keeps each heading in one block with an item', () => {
    const headedBlocks = listBlocksHtml(renderHtml(CAFE_MENU_ITEMS)).filter((blockHtml) =>
      blockHtml.includes('<h2>'),
    );

    expect(headedBlocks).toEqual(Array(5).fill(expect.stringContaining('<h3')));
  });

  test('keeps the footer in one block with the last item', () => {
    expect(listBlocksHtml(renderHtml(CAFE_MENU_ITEMS)).at(-1)).toMatch(/Lamington.*<footer>/);
  });

  test.each([
    ['AUD', '595pt 842pt'],
    ['USD', '612pt 792pt'],
    ['CAD', '612pt 792pt'],
  ])('sizes the page for %s at %s', (currency, expectedSize) => {
    expect(renderHtml([SCONE], { venue: { currency } })).toContain(`size: ${expectedSize}`);
  });
});
