import { screen } from '@testing-library/react-native';
import { buildItem } from '@dev/samples/builders';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { listMenuItems } from '@/database/menu-item.repository';
import { renderVenue } from './render-app';
import { pressButton } from './user-actions';

const SMALL_MENU_ITEMS = [
  {
    category: 'Coffee',
    name: 'Flat white',
    variants: [
      { label: 'Small', sku: '001', priceCents: 480, weeklyVolume: 30 },
      { label: 'Large', sku: '002', priceCents: 600, weeklyVolume: 20 },
    ],
    extras: [{ label: 'Oat milk', priceCents: 80, weeklyVolume: 0 }],
  },
  { category: 'Coffee', name: 'Espresso', sku: '003', priceCents: 420, weeklyVolume: 10 },
  { category: 'Breakfast', name: 'Açaí bowl', priceCents: 1800 },
];

/** Opens the editor of a menu named "Main menu". `loadItems` reads its stored items. */
export async function renderMenuEditor({ items = SMALL_MENU_ITEMS, seed } = {}) {
  const menus = [{ name: 'Main menu', items: items.map(buildItem) }];
  const app = await renderVenue({ venue: { ...SAMPLE_CAFE, menus }, seed });
  await pressButton(/^Main menu/);
  await screen.findByRole('button', { name: 'Menu options' });
  const loadItems = () =>
    app.database.runTransaction((transaction) => listMenuItems(transaction, app.menuIds[0]));
  return { ...app, loadItems };
}

/** Expands the row of the item `name`. */
export function expandItem(name) {
  return pressButton(new RegExp(`^${name}`));
}
