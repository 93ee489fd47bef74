import { screen } from '@testing-library/react-native';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { themeColors } from '@/theme/tokens';
import { renderVenue } from '../support/render-app';
import { fillField, pressButton, pressControl } from '../support/user-actions';

test('acceptance 2: shares that total 90 disable Save and show the total in red', async () => {
  const { connection } = await renderVenue({ venue: SAMPLE_CAFE });
  await pressControl('tab', 'Payments');
  await fillField('Credit share of sales', '17');
  const statementCount = connection.statements.length;

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Shares total 90%')).toHaveStyle({ color: themeColors.light.danger });
  expect(connection.statements).toHaveLength(statementCount);
});
