import { screen } from '@testing-library/react-native';
import { SAMPLE_KITCHEN } from '@dev/samples/venues';

import { renderVenue } from '../support/render-app';
import { fillField, pressButton, pressControl } from '../support/user-actions';

test('acceptance 11: $750 on $50,000 is 1.5%, and +0.3 points from a 1.2% benchmark', async () => {
  await renderVenue({ venue: SAMPLE_KITCHEN });
  await pressControl('tab', 'Statement');
  await pressButton('Add statement');
  await pressButton('Last month');
  await fillField('Card turnover', '$50,000');
  await fillField('Total fees', '750');
  await fillField('Number of sales', '2,500');
  await fillField('Benchmark rate', '1.2');
  await fillField('Benchmark source', 'Published rate');

  await pressButton('Save statement');

  expect(await screen.findByText('1.50%')).toBeOnTheScreen();
  expect(screen.getByText('+0.30 points')).toBeOnTheScreen();
});
