import { readFileSync } from 'node:fs';

import { findBrief } from '@/database/brief.repository';
import { listCapRates } from '@/database/cap.repository';
import { getMenu, listMenuSummaries } from '@/database/menu.repository';
import { openDatabase } from '@/database/open-database';
import { getPriceReview } from '@/database/photo.repository';
import { getPlan } from '@/database/plan.repository';
import { listStatements } from '@/database/statement.repository';
import { getVenue } from '@/database/venue.repository';
import { calculateUplift } from '@/domain/pricing/uplift';
import { createFakeDatabase, fakeDatabaseDependencies } from './fakes/database';
import { createFakeSqlConnection } from './fakes/sql-connection';

const [VENUE_ID, MENU_ID, PLAN_ID, PHOTO_ID] = ['id-1', 'id-3', 'id-8', 'id-9'];
const TIMESTAMP = '2027-01-08T02:00:00.000Z';

describe('a version 1 database', () => {
  let connection;
  let database;
  const read = (readRows, id) =>
    database.runTransaction((transaction) => readRows(transaction, id));

  beforeEach(async () => {
    connection = await createFakeSqlConnection();
    await connection.executeScript(readFileSync(`${__dirname}/fixtures/database-v1.sql`, 'utf8'));
    database = await openDatabase(connection, fakeDatabaseDependencies);
  });

  test('gets the same schema as a fresh install', async () => {
    const schemaSql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const { connection: freshConnection } = await createFakeDatabase();

    expect(await connection.query(schemaSql)).toEqual(await freshConnection.query(schemaSql));
  });

  test('keeps its venue and payment mix', async () => {
    expect(await read(getVenue, VENUE_ID)).toMatchObject({
      name: 'Wattle Street Café',
      mode: 'AU2026',
      currency: 'AUD',
      gstInclusive: true,
      monthlyCardTurnoverCents: 15_780_000,
      acquirerMarginPct: 0.6,
      dualNetworkSharePct: 85,
      isRoutingEnabled: true,
      hasOptedIntoCaps: false,
      paymentMix: {
        averageTransactionCents: 1850,
        pricingPlan: 'IC_PLUS',
        isEstimate: true,
        rails: [
          { kind: 'DEBIT', sharePct: 90, ratePct: 1.25, fixedFeeCents: 10, surchargeable: true },
          { kind: 'CASH', sharePct: 10 },
        ],
      },
    });
  });

  test('keeps its menu', async () => {
    expect(await read(getMenu, MENU_ID)).toMatchObject({
      name: 'Lunch',
      footerLine: '10% on Sundays',
      items: [
        {
          category: 'Coffee',
          name: 'Latte',
          description: 'With steamed milk',
          variants: [{ label: 'Large', sku: '00113', priceCents: 600, weeklyVolume: 140 }],
          extras: [{ label: 'Oat milk', priceCents: 80, weeklyVolume: 30 }],
        },
        { category: 'Food', name: 'Açaí bowl', sku: '00307', priceCents: 1850, weeklyVolume: 65 },
      ],
    });
  });

  test('keeps its menu marked as repriced', async () => {
    expect(await read(listMenuSummaries, VENUE_ID)).toMatchObject([{ repricedAt: TIMESTAMP }]);
  });

  test('keeps its plan', async () => {
    expect(await read(getPlan, PLAN_ID)).toMatchObject({
      scenario: 'NO_SURCHARGE',
      roundingRule: 'UP_0_50',
      isBalanced: true,
      weeklyTargetCents: 2348,
      weeklyRevenueChangeCents: 3250,
      createdAt: TIMESTAMP,
      appliedAt: TIMESTAMP,
      lines: [
        { type: 'VARIANT', label: 'Large', priceCents: 600, newPriceCents: 600 },
        { type: 'EXTRA', label: 'Oat milk', priceCents: 80, newPriceCents: 80 },
        { type: 'ITEM', itemName: 'Açaí bowl', priceCents: 1800, newPriceCents: 1850 },
      ],
    });
  });

  test('keeps plan inputs that still give the saved uplift', async () => {
    const plan = await read(getPlan, PLAN_ID);

    expect(calculateUplift(plan.inputs).upliftPct).toBeCloseTo(plan.upliftPct, 9);
  });

  test('keeps its statement', async () => {
    expect(await read(listStatements, VENUE_ID)).toMatchObject([
      {
        periodStart: '2026-11-01',
        periodEnd: '2026-11-30',
        turnoverCents: 5_000_000,
        totalFeesCents: 75_000,
        transactionCount: 2500,
        rails: [{ kind: 'DEBIT', feesCents: 60_000, salesCents: 4_800_000 }],
        benchmark: { ratePct: 1.2, source: 'A quote' },
      },
    ]);
  });

  test('keeps its unfinished photo review', async () => {
    expect(await read(getPriceReview, PHOTO_ID)).toMatchObject({
      fileName: 'board.jpg',
      rows: [{ name: 'Muffin', priceCents: 580, confidence: 0.94, status: 'PENDING' }],
    });
  });

  test('keeps its edited caps', async () => {
    expect(await read(listCapRates)).toMatchObject([
      {
        rail: 'DEBIT',
        capPct: 0.16,
        capFixedCents: 8,
        effectiveFrom: '2026-10-01',
        note: 'Checked',
      },
    ]);
  });

  test('keeps its brief', async () => {
    expect(await read(findBrief, VENUE_ID)).toMatchObject({
      generatedText: 'Written',
      draftText: 'Edited',
      polishedText: 'Polished',
      sections: ['EFFECTIVE_RATE', 'REQUESTS'],
    });
  });
});
