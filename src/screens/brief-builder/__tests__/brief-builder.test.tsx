import { screen } from '@testing-library/react-native';
import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { SAMPLE_CAFE, SAMPLE_KITCHEN } from '@dev/samples/venues';
import { openBrief, renderBrief, replaceLetter, sendToPolish } from '@test/support/brief';
import { launchApp } from '@test/support/render-app';
import { fillField, pressButton, pressControl } from '@test/support/user-actions';

const TYPED_TEXT = 'Please call me about our fees.';
const GENERATED_LETTER = /^Dear Merchant Services team/;

async function renderEditedBrief() {
  const app = await renderBrief();
  await replaceLetter(TYPED_TEXT);
  return app;
}

/** Leaves the brief, doubles the turnover behind the routing saving and opens the brief again. */
async function doubleTurnover() {
  await pressButton('Back');
  await pressButton('Edit venue');
  await fillField('Monthly card turnover', '315,600');
  await pressButton('Save venue');
  await openBrief();
}

describe('sections', () => {
  test('argue from the latest statement', async () => {
    await renderBrief();

    expect(screen.getByText(/statement for Nov 2026 shows \$2,084\.50/)).toBeOnTheScreen();
  });

  test('leave the letter when switched off', async () => {
    await renderBrief();

    await pressControl('switch', 'Effective rate');

    expect(screen.queryByText(/an effective rate of/)).toBeNull();
  });

  test('keep the edits when their replacement is declined', async () => {
    await renderEditedBrief();
    await pressControl('switch', 'Requests');

    await pressButton('Keep my edits');

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Requests' })).toBeChecked();
  });

  test('replace the edits once confirmed', async () => {
    await renderEditedBrief();
    await pressControl('switch', 'Requests');

    await pressButton('Rewrite letter');

    expect(screen.getByText(GENERATED_LETTER)).toBeOnTheScreen();
    expect(screen.queryByText(/Could you please/)).toBeNull();
  });

  test('link to the Payments tab when they need a payment mix', async () => {
    await renderBrief({ venue: SAMPLE_KITCHEN });

    await pressButton(/Needs your payment mix/);

    expect(await screen.findByRole('tab', { name: 'Payments' })).toBeSelected();
  });

  test('link to the latest statement when they need a benchmark', async () => {
    const statements = [{ ...CAFE_STATEMENTS.at(-1), benchmark: null }];
    await renderBrief({ venue: { ...SAMPLE_CAFE, statements } });

    await pressButton(/Needs a benchmark/);

    expect(await screen.findByDisplayValue(/2,?084\.50/)).toBeOnTheScreen();
  });

  test('link to Routing and caps when they need a margin', async () => {
    await renderBrief();

    await pressButton(/needs your provider’s margin/);

    expect(await screen.findByRole('heading', { name: 'Routing and caps' })).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  test('keeps text that was typed just before the app was closed', async () => {
    const { services } = await renderBrief();
    await pressButton('Edit letter');
    await fillField('Letter text', TYPED_TEXT);
    screen.unmount();

    await launchApp(services);
    await pressButton(/Wattle Street Café/);
    await openBrief();

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('keeps the undo of a polish after leaving', async () => {
    await renderBrief({ polish: { response: 'Kindly call me.' } });
    await replaceLetter(TYPED_TEXT);
    await sendToPolish();
    await pressButton('Back');
    await openBrief();

    await pressButton('Undo polish');

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('shows edits that were made in a second copy of the screen', async () => {
    await renderBrief();
    await pressButton(/needs your provider’s margin/);
    await pressButton(/Negotiation brief/);
    await replaceLetter(TYPED_TEXT);

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('reloads no query', async () => {
    const { connection } = await renderBrief();
    const previousCount = connection.statements.length;

    await replaceLetter(TYPED_TEXT);

    expect(connection.statements.slice(previousCount)).toEqual([
      expect.stringContaining('INTO briefs'),
    ]);
  });
});

describe('a failed save', () => {
  async function failSave() {
    const app = await renderBrief();
    app.connection.failNextWrite(/INTO briefs/);
    await replaceLetter(TYPED_TEXT);
    return app;
  }

  test('is shown, with the typed text', async () => {
    const { countRows } = await failSave();

    expect(screen.getByText('Not saved.')).toBeOnTheScreen();
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
    expect(await countRows('briefs')).toBe(0);
  });

  test('can be retried', async () => {
    const { connection } = await failSave();

    await pressButton('Retry');

    expect(screen.queryByText('Not saved.')).toBeNull();
    expect(await connection.query('SELECT draft_text FROM briefs')).toEqual([
      { draft_text: TYPED_TEXT },
    ]);
  });

  test('makes leaving ask first', async () => {
    await failSave();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('changed figures', () => {
  const DOUBLED_SAVING = /would save an estimated \$10,225 a year/;

  test('update an unedited letter', async () => {
    await renderBrief();
    await pressControl('switch', 'Requests');

    await doubleTurnover();

    expect(screen.getByText(DOUBLED_SAVING)).toBeOnTheScreen();
  });

  test('are announced beside an edited letter', async () => {
    await renderEditedBrief();

    await doubleTurnover();

    expect(screen.getByText('Your figures have changed')).toBeOnTheScreen();
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('replace an edited letter on request', async () => {
    await renderEditedBrief();
    await doubleTurnover();

    await pressButton('Use new figures');
    await pressButton('Rewrite letter');

    expect(screen.getByText(DOUBLED_SAVING)).toBeOnTheScreen();
  });

  test('are announced on returning from the screen that changed them', async () => {
    await renderEditedBrief();
    await pressButton(/needs your provider’s margin/);
    await pressControl('switch', 'Least-cost routing is already on');

    await pressButton('Back');

    expect(screen.getByText('Your figures have changed')).toBeOnTheScreen();
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderEditedBrief();
    await doubleTurnover();

    await pressButton('Keep my letter');

    expect(screen.queryByText('Your figures have changed')).toBeNull();
    expect(screen.getByText(TYPED_TEXT)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('passes on the text as edited', async () => {
    const { services } = await renderEditedBrief();

    await pressButton('Share text');

    expect(services.sharing.shareText).toHaveBeenCalledWith(TYPED_TEXT);
  });

  test('exports the text as a PDF', async () => {
    const { services } = await renderEditedBrief();

    await pressButton('Export PDF');

    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining(TYPED_TEXT) }),
    );
  });

  test('reports a failure', async () => {
    const { services } = await renderBrief();
    services.sharing.sharePdf.mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Export PDF');

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('a blank letter', () => {
  test.each(['Share text', 'Export PDF', 'Polish'])('disables %s', async (name) => {
    await renderBrief();

    await replaceLetter(' ');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('is rewritten without a question', async () => {
    await renderBrief();
    await replaceLetter(' ');

    await pressButton('Start again');

    expect(screen.getByText(GENERATED_LETTER)).toBeOnTheScreen();
  });
});
