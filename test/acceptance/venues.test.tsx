import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

test('acceptance 1: a fresh install shows an empty Venues list and no sign-in', async () => {
  await renderApp();

  expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add venue' })).toBeEnabled();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});
