import { screen } from '@testing-library/react-native';
import { renderExport } from '@test/support/export-screen';
import { fillField, pressButton, pressControl } from '@test/support/user-actions';

const FOOTER_LABEL = 'Footer line (optional)';
const OLDER_PLAN = { riseCents: 10, roundingRule: 'UP_0_10' };
const NEWER_PLAN = { riseCents: 50, roundingRule: 'UP_0_50' };
const SURCHARGE_PLAN = { riseCents: 1, scenario: 'SURCHARGE' };

const createSqlSeed = (sql) => (transaction) => transaction.execute(sql);

async function shareCsv(sharing, buttonName) {
  await pressButton(buttonName);
  return sharing.shareCsv.mock.lastCall[0];
}

async function sharePdf(sharing) {
  await pressButton('Share PDF menu');
  return sharing.sharePdf.mock.lastCall[0];
}

describe('without a saved plan', () => {
  test('shares the current menu as CSV', async () => {
    const { sharing } = await renderExport();

    expect(await shareCsv(sharing, 'Share menu CSV')).toEqual({
      fileName: 'Wattle-Street-Café_Main-menu_current-prices_2027-01-08.csv',
      text: expect.stringContaining('Coffee,Espresso,,,4.20,,,003,10'),
    });
  });

  test('prints the current prices on A4', async () => {
    const { sharing } = await renderExport();

    expect(await sharePdf(sharing)).toMatchObject({
      fileName: 'Wattle-Street-Café_Main-menu_current-prices_2027-01-08.pdf',
      html: expect.stringContaining('$4.20'),
      page: { width: 595, height: 842 },
    });
  });

  test('links the till CSV to the plan', async () => {
    await renderExport();
    await screen.findByText(/needs a saved plan/);

    await pressButton('Plan new prices');

    expect(await screen.findByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
  });

  test('has nothing to export from an empty menu', async () => {
    await renderExport({ items: [] });

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });
});

describe('with saved plans', () => {
  test('prints the newest plan’s prices', async () => {
    const { sharing } = await renderExport({ plans: [OLDER_PLAN, NEWER_PLAN] });

    expect((await sharePdf(sharing)).html).toContain('$18.50');
  });

  test('prints the current prices when they are chosen', async () => {
    const { sharing } = await renderExport({ plans: [NEWER_PLAN] });

    await pressControl('radio', 'Current prices');

    expect((await sharePdf(sharing)).html).toContain('$18.00');
  });

  test('starts on the current prices once the plan is applied', async () => {
    const seed = createSqlSeed('UPDATE plans SET applied_at = created_at');
    await renderExport({ plans: [NEWER_PLAN], seed });

    expect(await screen.findByRole('radio', { name: 'Current prices' })).toBeChecked();
  });

  test('exports the plan that is chosen', async () => {
    const { sharing } = await renderExport({ plans: [OLDER_PLAN, NEWER_PLAN] });

    await pressButton('Change plan');
    await pressControl('radio', /Up to 10c/);

    expect((await shareCsv(sharing, 'Share till CSV')).text).toContain('18.00,18.10');
  });

  test('exports the plan that it was opened from', async () => {
    const { sharing } = await renderExport({ plans: [OLDER_PLAN, NEWER_PLAN] });
    await pressButton('Back');
    await pressButton(/Saved plans/);
    await pressButton(/Up to 10c/);

    await pressButton('Export');

    expect((await shareCsv(sharing, 'Share till CSV')).text).toContain('18.00,18.10');
  });

  test('exports a plan as it was saved, with a warning, after the menu changes', async () => {
    const seed = createSqlSeed('DELETE FROM menu_items');
    const { sharing } = await renderExport({ plans: [NEWER_PLAN], seed });

    expect(await screen.findByText(/The menu has changed/)).toBeOnTheScreen();
    expect((await shareCsv(sharing, 'Share till CSV')).text).toContain('Espresso,,4.20,4.70');
  });

  test('does not offer a comparison-only plan, and says so', async () => {
    await renderExport({ plans: [SURCHARGE_PLAN] });

    expect(await screen.findByText(/for comparison only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share till CSV' })).toBeNull();
  });

  test('offers a surcharge plan of a General venue', async () => {
    const seed = createSqlSeed("UPDATE venues SET mode = 'GENERAL'");
    const { sharing } = await renderExport({ plans: [SURCHARGE_PLAN], seed });

    expect((await shareCsv(sharing, 'Share till CSV')).text).toContain('18.00,18.01');
  });
});

describe('the footer line', () => {
  test('is printed', async () => {
    const { sharing } = await renderExport();

    await fillField(FOOTER_LABEL, '10% on Sundays & holidays');

    expect((await sharePdf(sharing)).html).toContain('10% on Sundays &amp; holidays');
  });

  test('is remembered once it has been shared', async () => {
    const { sharing } = await renderExport();
    await fillField(FOOTER_LABEL, '10% on Sundays');
    await sharePdf(sharing);
    await pressButton('Back');

    await pressButton('Export');

    expect(await screen.findByLabelText(FOOTER_LABEL)).toHaveDisplayValue('10% on Sundays');
  });

  test('is reported when it cannot be remembered', async () => {
    const { sharing, connection } = await renderExport();
    await fillField(FOOTER_LABEL, '10% on Sundays');
    connection.failNextWrite();

    await sharePdf(sharing);

    expect(await screen.findByText(/could not be saved for next time/)).toBeOnTheScreen();
  });

  test('is not discarded without a question before it is shared', async () => {
    await renderExport();
    await fillField(FOOTER_LABEL, '10% on Sundays');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is kept, with a message, when sharing fails', async () => {
    const { sharing } = await renderExport();
    await fillField(FOOTER_LABEL, '10% on Sundays');
    sharing.sharePdf.mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Share PDF menu');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FOOTER_LABEL)).toHaveDisplayValue('10% on Sundays');
  });
});

test('shares no second file while a share sheet is open', async () => {
  const { sharing } = await renderExport();
  sharing.sharePdf.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Share PDF menu');

  await pressButton('Share menu CSV');

  expect(sharing.shareCsv).not.toHaveBeenCalled();
});
