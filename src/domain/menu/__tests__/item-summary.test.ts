import { buildMenuItem } from '@test/support/build-menu-item';

import { describeItem, getStartingPrice } from '../item-summary';

const LATTE = buildMenuItem('Latte', {
  variants: [
    { label: 'Large', priceCents: 600, weeklyVolume: 700 },
    { label: 'Small', priceCents: 480, weeklyVolume: 500 },
  ],
  extras: [{ label: 'Oat milk', priceCents: 80, weeklyVolume: 90 }],
});

test('counts the volumes of variants but not of extras', () => {
  expect(describeItem(LATTE)).toBe('2 sizes · 1 extra · 1,200 a week');
});

test('describes an item without options by its own volume', () => {
  expect(describeItem(buildMenuItem('Toast', { weeklyVolume: 8 }))).toBe('8 a week');
});

test('has no description without options or a volume', () => {
  expect(describeItem(buildMenuItem('Toast'))).toBe('');
});

test('starts from the lowest variant price', () => {
  expect(getStartingPrice(LATTE, 'AUD')).toEqual({ priceText: '$4.80', hasHigherPrice: true });
});

test('uses the item’s own price when it has no variants', () => {
  expect(getStartingPrice(buildMenuItem('Toast', { priceCents: 850 }), 'EUR')).toEqual({
    priceText: '€8.50',
    hasHigherPrice: false,
  });
});
