import { screen } from '@testing-library/react-native';
import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { renderVenue } from './render-app';
import { pressButton, pressControl } from './user-actions';

/** Opens Photo Capture with a recognition service that finds `candidates`. */
export async function renderPhotoCapture({
  venue = SAMPLE_CAFE,
  candidates = SAMPLE_CANDIDATES,
  ...options
} = {}) {
  const app = await renderVenue({ venue, ...options });
  app.services.textRecognition.recognizePrices.mockResolvedValue(candidates);
  await pressButton('Scan photo');
  return app;
}

/** Like `renderPhotoCapture`, then takes a photo and waits for its review. */
export async function renderPriceReview(options) {
  const app = await renderPhotoCapture(options);
  await pressButton('Take photo');
  await screen.findByRole('checkbox', { name: 'Confirm Flat white' });
  return app;
}

export function toggleRow(name) {
  return pressControl('checkbox', `Confirm ${name}`);
}

/** Presses "Add to menu" and accepts the proposed menu. */
export async function addConfirmedRows() {
  await pressButton(/^Add \d+ to menu$/);
  await pressButton(/^Add \d+ items?$/);
}
