import { renderExport } from '../support/export-screen';
import { pressButton } from '../support/user-actions';

test('acceptance 9: the till CSV has five columns and a row for each variant or extra', async () => {
  const { sharing } = await renderExport({ plans: [{ riseCents: 50 }] });

  await pressButton('Share till CSV');

  expect(sharing.shareCsv).toHaveBeenCalledWith({
    fileName: 'Wattle-Street-Café_Main-menu_till-prices_2027-01-08.csv',
    text: [
      '\ufeffSKU,name,variant,old price,new price',
      '001,Flat white,Small,4.80,5.30',
      '002,Flat white,Large,6.00,6.50',
      ',Flat white,Oat milk,0.80,1.30',
      '003,Espresso,,4.20,4.70',
      ',Açaí bowl,,18.00,18.50',
      '',
    ].join('\r\n'),
  });
});
