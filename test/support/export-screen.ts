import { screen } from '@testing-library/react-native';
import { CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import { listMenuItems } from '@/database/menu-item.repository';
import { insertPlan } from '@/database/plan.repository';
import { listPriceLines } from '@/domain/menu/price-line';
import { renderMenuEditor } from './menu-editor';
import { raiseLines } from './plan-lines';
import { pressButton } from './user-actions';

/** Stores a plan that adds `riseCents` to every price of the menu. */
async function insertRaisingPlan(transaction, menuId, { riseCents = 50, ...inputs }) {
  const lines = listPriceLines(await listMenuItems(transaction, menuId));
  await insertPlan(transaction, {
    menuId,
    inputs: {
      ...CAFE_PAYMENT_MIX,
      scenario: 'NO_SURCHARGE',
      roundingRule: 'NONE',
      caps: [],
      ...inputs,
    },
    lines: raiseLines(lines, riseCents),
    upliftPct: 1,
    weeklyTargetCents: null,
    weeklyRevenueChangeCents: null,
    raisedCount: lines.length,
  });
}

/** Opens Export from the menu editor. `plans` are stored oldest first, and then `seed` runs. */
export async function renderExport({ items, plans = [], seed } = {}) {
  const app = await renderMenuEditor({
    items,
    seed: async (transaction, ids) => {
      for (const plan of plans) await insertRaisingPlan(transaction, ids.menuIds[0], plan);
      await seed?.(transaction, ids);
    },
  });
  await pressButton('Export');
  await screen.findByRole('heading', { name: 'Export' });
  return { ...app, sharing: app.services.sharing };
}
