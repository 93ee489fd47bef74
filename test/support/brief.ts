import { screen } from '@testing-library/react-native';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { createFakePolishService } from '../fakes/polish';
import { renderVenue } from './render-app';
import { fillField, pressButton, pressControl } from './user-actions';

/** Opens the brief from any tab of a venue. */
export async function openBrief() {
  await pressControl('tab', 'Menus');
  await pressButton(/Negotiation brief/);
  await screen.findByRole('heading', { name: 'Your letter' });
}

/** Launches the app and opens the brief of `venue`. `polish` configures the fake Polish service. */
export async function renderBrief({ venue = SAMPLE_CAFE, polish } = {}) {
  const app = await renderVenue({ venue, services: { polish: createFakePolishService(polish) } });
  await openBrief();
  return app;
}

export async function replaceLetter(text) {
  await pressButton('Edit letter');
  await fillField('Letter text', text);
  await pressButton('Done');
}

export async function sendToPolish() {
  await pressButton('Polish');
  await pressButton('Send and polish');
}
