import fc from 'fast-check';

import { layOutMenu, moveCorners, readLines } from '@test/support/menu-layout';

import { MAX_PRICE_CENTS } from '@/domain/money';
import { parsePriceCandidates } from '../parse-price-candidates';
import type { TextLine } from '../text-line';

const getFirstConfidence = (lines: TextLine[]) => parsePriceCandidates(lines)[0]!.confidence;

describe('confidence', () => {
  test('is that of the text when the name and price share a line', () => {
    const lines = layOutMenu('Latte 4.50').map((line) => ({ ...line, confidence: 0.8 }));

    expect(parsePriceCandidates(lines)).toEqual([
      { name: 'Latte', priceCents: 450, confidence: 0.8 },
    ]);
  });

  test('is no higher than that of the less certain line', () => {
    const [name, price] = layOutMenu('Latte      4.50');

    expect(getFirstConfidence([{ ...name!, confidence: 0.3 }, price!])).toBe(0.3);
  });

  test('falls as the price drifts off the name’s row', () => {
    const [name, price] = layOutMenu('Latte      4.50');
    const driftedPrice = moveCorners([price!], ({ x, y }) => ({ x, y: y + 12 }));

    expect(getFirstConfidence([name!, ...driftedPrice])).toBeLessThan(
      getFirstConfidence([name!, price!]),
    );
  });

  test.each([
    ['a price under its name', 'Latte\n4.50'],
    ['a price at the end of a description', 'Latte\n~milk, double shot 4.50'],
    ['an assumed size', 'Latte 4.50 / 5.50'],
    ['a missing price', 'Latte MP'],
  ])('is lower for %s than for a plain row', (_pairing, drawing) => {
    expect(getFirstConfidence(layOutMenu(drawing))).toBeLessThan(
      getFirstConfidence(layOutMenu('Latte      4.50')),
    );
  });

  test('is halved for a price in the small print of a priced item', () => {
    const candidates = parsePriceCandidates(layOutMenu('Eggs Benedict 18\n~with salmon $22'));

    expect(candidates[1]).toEqual({ name: 'with salmon', priceCents: 2200, confidence: 0.5 });
  });
});

describe('unusual input', () => {
  const [latteLine] = layOutMenu('Latte 4.50') as [TextLine];

  test('gives no candidates for no lines', () => {
    expect(parsePriceCandidates([])).toEqual([]);
  });

  test.each([
    ['no corners', { corners: [] }],
    ['no area', { corners: latteLine.corners.map(() => ({ x: 5, y: 5 })) }],
    ['corners that are not numbers', { corners: latteLine.corners.map(() => ({ x: NaN, y: 0 })) }],
    ['no text', { text: '' }],
    ['more text than a page is wide', { text: `${'Mocha '.repeat(100)}5.00` }],
  ])('skips a line with %s', (_fault, overrides) => {
    expect(readLines([latteLine, { ...latteLine, ...overrides }])).toEqual(['Latte = 4.50']);
  });

  test('reads every item of a 1,000-line menu', () => {
    const lines = layOutMenu('Flat White      4.50      Long Black      4.00\n'.repeat(250));

    expect(readLines(lines)).toEqual([
      ...Array(250).fill('Flat White = 4.50'),
      ...Array(250).fill('Long Black = 4.00'),
    ]);
  });

  test('gives valid candidates for any arrangement of text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('Latte', 'eggs, ham', 'S', 'Large', '4.5', '$18', '2', '/', '...', 'MP', '&'),
      fc.constantFrom('   ', '\n', '\n', '\n~', '\n^'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
        const invalidCandidates = parsePriceCandidates(layOutMenu(fragments.join(' '))).filter(
          ({ name, priceCents, confidence }) =>
            name === '' ||
            !(confidence >= 0 && confidence <= 1) ||
            !(priceCents === null || (priceCents > 0 && priceCents <= MAX_PRICE_CENTS)),
        );
        expect(invalidCandidates).toEqual([]);
      }),
    );
  });
});
