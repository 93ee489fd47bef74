import { screen } from '@testing-library/react-native';
import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { SAMPLE_CAFE } from '@dev/samples/venues';
import { renderPhotoCapture, renderPriceReview, toggleRow } from '@test/support/price-review';
import { launchApp } from '@test/support/render-app';
import { advanceTime, fillField, pressButton } from '@test/support/user-actions';

/** Takes a photo whose recognition ends only when the returned `finishReading` is called. */
async function startSlowReading() {
  const app = await renderPhotoCapture();
  let resolveReading;
  app.services.textRecognition.recognizePrices.mockReturnValue(
    new Promise((resolve) => (resolveReading = resolve)),
  );
  await pressButton('Take photo');
  async function finishReading() {
    resolveReading(SAMPLE_CANDIDATES);
    await advanceTime();
  }
  return { ...app, finishReading };
}

describe('picking a photo', () => {
  test('reads a library photo from its stored location', async () => {
    const { services } = await renderPhotoCapture();

    await pressButton('Choose from library');

    expect(services.photos.pickPhoto).toHaveBeenCalledWith('library');
    expect(services.textRecognition.recognizePrices).toHaveBeenCalledWith(
      'file:///photos/photo-1.jpg',
    );
  });

  test('stays on the tips when the picker is cancelled', async () => {
    const { services } = await renderPhotoCapture();
    services.photos.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Take photo');

    expect(screen.getByText('One page, straight on')).toBeOnTheScreen();
  });

  test('reports a picker that fails', async () => {
    const { services } = await renderPhotoCapture();
    services.photos.pickPhoto.mockRejectedValue(new Error('No camera'));

    await pressButton('Take photo');

    expect(await screen.findByText(/could not get that photo/)).toBeOnTheScreen();
  });

  test.each([
    ['Take photo', 'Camera access is off'],
    ['Choose from library', 'Photo access is off'],
  ])(
    'explains a denied permission for "%s" and links to Settings',
    async (label, expectedTitle) => {
      const { services } = await renderPhotoCapture();
      services.photos.pickPhoto.mockResolvedValue({ status: 'denied' });

      await pressButton(label);
      await pressButton('Open Settings');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(services.photos.openPermissionSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('reads a photo that was taken while Android had destroyed the app', async () => {
    const { services } = await renderPhotoCapture();
    await pressButton('Back');
    services.photos.recoverPendingPhoto.mockResolvedValueOnce('recovered.jpg');

    await pressButton('Scan photo');

    expect(await screen.findByText('8 found · 0 confirmed')).toBeOnTheScreen();
  });
});

describe('reading a photo', () => {
  test('shows progress', async () => {
    await startSlowReading();

    expect(screen.getByRole('progressbar', { name: 'Reading your menu' })).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('discards a result that arrives after %s', async (label) => {
    const { countRows, finishReading } = await startSlowReading();
    await pressButton(label);

    await finishReading();

    expect(await countRows('menu_photos')).toBe(0);
  });

  test('offers manual entry when recognition fails', async () => {
    const { services } = await renderPhotoCapture();
    services.textRecognition.recognizePrices.mockRejectedValue(new Error('Not linked'));

    await pressButton('Take photo');

    expect(screen.getByText('This phone couldn’t read the photo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type prices in' })).toBeEnabled();
  });

  test('deletes a photo without prices when the screen closes', async () => {
    const { services } = await renderPhotoCapture({ candidates: [] });
    await pressButton('Take photo');
    await screen.findByText('No prices found');

    await pressButton('Back');

    expect(services.photos.storedFileNames.size).toBe(0);
  });

  test('stores nothing when saving the rows fails', async () => {
    const { connection, countRows } = await renderPhotoCapture();
    connection.failNextWrite(/capture_candidates/);

    await pressButton('Take photo');

    expect(screen.getByText('The prices could not be saved')).toBeOnTheScreen();
    expect(await countRows('menu_photos')).toBe(0);
  });

  test('retries a failed save with the same photo', async () => {
    const { connection } = await renderPhotoCapture();
    connection.failNextWrite();
    await pressButton('Take photo');

    await pressButton('Try again');

    expect(await connection.query('SELECT file_name FROM menu_photos')).toEqual([
      { file_name: 'photo-1.jpg' },
    ]);
  });
});

describe('manual entry', () => {
  async function openManualEntry(venue) {
    const app = await renderPhotoCapture({ venue, candidates: [] });
    await pressButton('Take photo');
    await pressButton('Type prices in');
    return app;
  }

  test('opens the item form of an existing menu', async () => {
    const { countRows } = await openManualEntry(SAMPLE_CAFE);

    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name: 'New item' })).toBeOnTheScreen();
    expect(await countRows('menus')).toBe(1);
  });

  test('creates a menu for a venue that has none', async () => {
    const { connection } = await openManualEntry({ ...SAMPLE_CAFE, menus: [] });

    await pressButton('Continue');

    expect(await connection.query('SELECT name FROM menus')).toEqual([{ name: 'Main menu' }]);
  });

  test('keeps the typed name when the menu cannot be created', async () => {
    const { connection } = await openManualEntry({ ...SAMPLE_CAFE, menus: [] });
    await fillField('New menu’s name', 'Lunch');
    connection.failNextWrite();

    await pressButton('Continue');

    expect(await screen.findByText(/could not be created/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New menu’s name')).toHaveDisplayValue('Lunch');
  });
});

describe('a review left halfway', () => {
  async function leaveReview() {
    const app = await renderPriceReview();
    await toggleRow('Muffin');
    await pressButton('Back');
    return app;
  }

  test('is listed on the venue with its progress', async () => {
    await leaveReview();

    expect(await screen.findByText('Scanned 8 Jan · 1 of 8 confirmed')).toBeOnTheScreen();
  });

  test('resumes after a restart, with its photo', async () => {
    const { services } = await leaveReview();
    screen.unmount();
    await launchApp(services);
    await pressButton(/Wattle Street Café/);

    await pressButton(/Finish reviewing prices/);

    expect(await screen.findByRole('checkbox', { name: 'Confirm Muffin' })).toBeChecked();
    expect(services.photos.storedFileNames).toContain('photo-1.jpg');
  });

  test('is discarded with its photo file', async () => {
    const { services, countRows } = await leaveReview();
    await pressButton('Discard scan from 8 Jan');

    await pressButton('Discard');

    expect(await countRows('capture_candidates')).toBe(0);
    expect(services.photos.storedFileNames.size).toBe(0);
  });

  test('keeps its photo file when discarding fails', async () => {
    const { services, connection } = await leaveReview();
    await pressButton('Discard scan from 8 Jan');
    connection.failNextWrite();

    await pressButton('Discard');

    expect(await screen.findByText(/could not be discarded/)).toBeOnTheScreen();
    expect(services.photos.storedFileNames.size).toBe(1);
  });
});
