import { fireEvent, screen } from '@testing-library/react-native';

import { renderBrief, replaceLetter, sendToPolish } from '../support/brief';
import { advanceTime, pressButton } from '../support/user-actions';

const DRAFT_TEXT = 'We pay 1.32%. Our merchant number is 4471.';
const POLISHED_TEXT = 'Our rate is 1.32%, under merchant number 4471.';

async function renderDraft(polish = {}) {
  const app = await renderBrief({ polish: { response: POLISHED_TEXT, ...polish } });
  await replaceLetter(DRAFT_TEXT);
  return app;
}

async function expectDraftUnchanged({ connection }) {
  expect(screen.getByText(DRAFT_TEXT)).toBeOnTheScreen();
  expect(await connection.query('SELECT draft_text, polished_text FROM briefs')).toEqual([
    { draft_text: DRAFT_TEXT, polished_text: null },
  ]);
}

test('acceptance 10: Polish in aeroplane mode shows an error and keeps the draft', async () => {
  const app = await renderDraft({ failure: 'OFFLINE' });

  await sendToPolish();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  await expectDraftUnchanged(app);
});

describe('consent', () => {
  test('names the recipient', async () => {
    await renderDraft();

    await pressButton('Polish');

    expect(screen.getByText(/goes to Apple’s Private Cloud Compute/)).toBeOnTheScreen();
  });

  test('shows the text and each figure', async () => {
    await renderDraft();

    await pressButton('Polish');

    expect(screen.getAllByText(DRAFT_TEXT)).toHaveLength(2);
    expect(screen.getByText('1.32%')).toBeOnTheScreen();
    expect(screen.getByText('4471')).toBeOnTheScreen();
  });

  test('sends exactly the text and its figures', async () => {
    const { services } = await renderDraft();

    await sendToPolish();

    expect(services.polish.polishBrief.mock.calls).toEqual([[DRAFT_TEXT, ['1.32%', '4471']]]);
  });

  test('sends nothing when declined', async () => {
    const app = await renderDraft();
    await pressButton('Polish');

    await pressButton('Don’t send');

    expect(app.services.polish.polishBrief).not.toHaveBeenCalled();
    await expectDraftUnchanged(app);
  });

  test('is asked for again on the next polish', async () => {
    const { services } = await renderDraft();
    await sendToPolish();

    await pressButton('Polish');

    expect(screen.getByText('Polish this letter?')).toBeOnTheScreen();
    expect(services.polish.polishBrief).toHaveBeenCalledTimes(1);
  });

  test('is not asked for where no model exists', async () => {
    await renderDraft({ isAvailable: false });

    await pressButton('Polish');

    expect(await screen.findByText(/Polish isn’t available/)).toBeOnTheScreen();
    expect(screen.queryByText('Polish this letter?')).toBeNull();
  });

  test('sends once on a double tap', async () => {
    const { services } = await renderDraft();
    await pressButton('Polish');
    const sendButton = screen.getByRole('button', { name: 'Send and polish' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime();

    expect(services.polish.polishBrief).toHaveBeenCalledTimes(1);
  });
});

describe('the result', () => {
  test('replaces the draft', async () => {
    await renderDraft();

    await sendToPolish();

    expect(await screen.findByText(POLISHED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(DRAFT_TEXT)).toBeNull();
  });

  test('can be undone', async () => {
    const app = await renderDraft();
    await sendToPolish();

    await pressButton('Undo polish');

    await expectDraftUnchanged(app);
  });

  test.each([
    ['alters a figure', 'Our rate is 1.23%, under merchant number 4471.'],
    ['drops a figure that the owner typed', 'Our rate is 1.32%.'],
    ['invents a figure', `${POLISHED_TEXT} Reply within 14 days.`],
  ])('is rejected when it %s', async (_, response) => {
    const app = await renderDraft({ response });

    await sendToPolish();

    expect(await screen.findByText(/altered your figures/)).toBeOnTheScreen();
    await expectDraftUnchanged(app);
  });
});

test.each([
  ['REFUSED', /declined to polish/],
  ['QUOTA', /usage limit/],
  ['UNAVAILABLE', /isn’t available/],
])('the failure %s has its own toast and keeps the draft', async (failure, expectedMessage) => {
  const app = await renderDraft({ failure });

  await sendToPolish();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  await expectDraftUnchanged(app);
});

describe('a slow call', () => {
  const DELAY_MS = 20_000;

  async function cancelSlowCall(polish = {}) {
    const app = await renderDraft({ delayMs: DELAY_MS, ...polish });
    await sendToPolish();
    await advanceTime(15_000);
    await pressButton('Cancel');
    return app;
  }

  test('gains Cancel after 15 seconds', async () => {
    await renderDraft({ delayMs: DELAY_MS });
    await sendToPolish();

    await advanceTime(14_000);
    expect(screen.getByRole('progressbar', { name: 'Polishing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();

    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  test('is still applied when it is not cancelled', async () => {
    await renderDraft({ delayMs: DELAY_MS });
    await sendToPolish();

    await advanceTime(DELAY_MS);

    expect(screen.getByText(POLISHED_TEXT)).toBeOnTheScreen();
  });

  test('has its late result discarded after Cancel', async () => {
    const app = await cancelSlowCall();

    await advanceTime(DELAY_MS);

    await expectDraftUnchanged(app);
  });

  test('has its late failure discarded after Cancel', async () => {
    await cancelSlowCall({ failure: 'REFUSED' });

    await advanceTime(6000);

    expect(screen.queryByText(/declined to polish/)).toBeNull();
  });

  test('does not answer a newer request after Cancel', async () => {
    await cancelSlowCall();
    await sendToPolish();

    await advanceTime(6000);

    expect(screen.getByRole('progressbar', { name: 'Polishing' })).toBeOnTheScreen();
    expect(screen.queryByText(POLISHED_TEXT)).toBeNull();
  });
});
