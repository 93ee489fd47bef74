import { buildItem } from '@dev/samples/builders';
import { insertSampleVenue } from '@dev/samples/sample-venue';
import { SAMPLE_CAFE } from '@dev/samples/venues';
import { createFakeDatabase } from '@test/fakes/database';

import { listPriceLines } from '@/domain/menu/price-line';
import { saveImportedItems } from '../menu-import.repository';
import { listMenuItems } from '../menu-item.repository';
import { getPlan, insertPlan } from '../plan.repository';

const LONG_BLACK = buildItem({ name: 'Long black', priceCents: 520 });

async function createCafe() {
  const { database } = await createFakeDatabase();
  const { runTransaction } = database;
  const { menuIds } = await runTransaction((transaction) =>
    insertSampleVenue(transaction, SAMPLE_CAFE),
  );
  const [menuId] = menuIds;
  return {
    menuId,
    runTransaction,
    listItems: () => runTransaction((transaction) => listMenuItems(transaction, menuId)),
    replaceItems: (items, hasVolumes = false) =>
      runTransaction((transaction) =>
        saveImportedItems(transaction, { mode: 'REPLACE', menuId }, { items, hasVolumes }),
      ),
  };
}

test('a replace keeps the weekly volumes when the file has none', async () => {
  const { replaceItems, listItems } = await createCafe();

  await replaceItems([LONG_BLACK]);

  expect(await listItems()).toMatchObject([{ priceCents: 520, weeklyVolume: 240 }]);
});

test('a replace takes the weekly volumes of a file that has them', async () => {
  const { replaceItems, listItems } = await createCafe();

  await replaceItems([{ ...LONG_BLACK, weeklyVolume: 7 }], true);

  expect(await listItems()).toMatchObject([{ weeklyVolume: 7 }]);
});

test('a replace leaves a saved plan as it was', async () => {
  const { menuId, runTransaction, replaceItems, listItems } = await createCafe();
  const lines = listPriceLines(await listItems()).map((line) => ({
    ...line,
    newPriceCents: line.priceCents + 10,
    isOverridden: false,
  }));
  const planId = await runTransaction((transaction) =>
    insertPlan(transaction, {
      menuId,
      lines,
      inputs: {},
      upliftPct: 1.15,
      weeklyTargetCents: null,
      weeklyRevenueChangeCents: null,
      raisedCount: lines.length,
    }),
  );
  const loadPlan = () => runTransaction((transaction) => getPlan(transaction, planId));
  const expectedPlan = await loadPlan();

  await replaceItems([LONG_BLACK]);

  expect(await loadPlan()).toEqual(expectedPlan);
});

test('a replace with no items is rejected', async () => {
  const { replaceItems, listItems } = await createCafe();

  await expect(replaceItems([])).rejects.toThrow('must not be empty');

  expect(await listItems()).toHaveLength(32);
});
