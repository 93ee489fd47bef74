import { readMenu } from '@test/support/menu-layout';

describe('price formats', () => {
  test.each([
    ['Latte 4.5', 'Latte = 4.50'],
    ['Burger $18', 'Burger = 18.00'],
    ['Burger 18', 'Burger = 18.00'],
    ['Milchkaffee 3,95', 'Milchkaffee = 3.95'],
    ['Milchkaffee 3,95€', 'Milchkaffee = 3.95'],
    ['Scone £ 3.20', 'Scone = 3.20'],
    ['Banquet $1,200.00', 'Banquet = 1200.00'],
    ['Soy milk +50c', 'Soy milk = 0.50'],
    ['Cookies $3 each', 'Cookies = 3.00'],
    ['Platter from $45 per person', 'Platter = 45.00'],
    ['Wings 6 for $9', 'Wings 6 = 9.00'],
    ['Oysters MP', 'Oysters = ?'],
  ])('reads %s', (drawing, expected) => {
    expect(readMenu(drawing)).toEqual([expected]);
  });

  test.each(['Latte 10.5O', 'Latte 1O.50', 'Latte l0.50', 'Latte S10.50', 'Latte 10. 50'])(
    'corrects the misreading in %s',
    (drawing) => {
      expect(readMenu(drawing)).toEqual(['Latte = 10.50']);
    },
  );

  test('accepts large whole numbers when the other prices are large too', () => {
    expect(readMenu('Paneer Tikka 250\nDal 180\nNaan 60')).toEqual([
      'Paneer Tikka = 250.00',
      'Dal = 180.00',
      'Naan = 60.00',
    ]);
  });
});

describe('numbers that are not prices', () => {
  test.each([
    'Bookings 02 5550 1234',
    'Call (03) 5550 1234',
    'Orders +61 491 570 156',
    'Call 555-0123',
    'ABN 12 345 678 901',
    '42 Smith Street, Fitzroy 3065',
    'Fitzroy 3065',
    'Shop 3',
    'Open 7 days 7am - 3pm',
    'Mon - Fri       7.30 - 15.00',
    'Sunday       8.00',
    'Mon-Fri 6:30 to 2:30',
    'Breakfast 7 - 11.30',
    'Lunch from 11.30',
    'Kitchen closes at 2.30',
    'Summer Menu 2025',
    'Beef patty 180g',
    'Bottled water 1.25L',
    'Card payments incur 1.5%',
    'Serves 2',
    'Kids under 12',
    'Refills are $2',
    '$2 off all coffees',
    'Minimum spend $10',
    'Tap water 0.00',
    'Catering $12,000.00',
  ])('finds no item in %s', (drawing) => {
    expect(readMenu(drawing)).toEqual([]);
  });

  test.each([
    'Big 4 Breakfast',
    '3 Cheese Pizza',
    '2 eggs any style',
    '12 Rocky Road',
    '1/2 Chicken',
    'Chicken 65',
    'Combo 1',
    'Oysters (6)',
    'Cola 375ml',
    'Rump 300 g',
    'Platter for 2',
    'Sunday Roast',
    'Banquet (minimum 2 people)',
  ])('keeps every part of the name %s', (name) => {
    expect(readMenu(`${name} 14`)).toEqual([`${name} = 14.00`]);
  });

  test.each([
    '1. Pad Thai 14\n2. Laksa 15',
    '1)   Pad Thai   14\n2)   Laksa      15',
    '1 Pad Thai 14\n2 Laksa 15',
    '#7 Pad Thai 14\n#9 Laksa 15',
    '7    Pad Thai   14\n9    Laksa      15',
  ])('drops the list numbers of %j', (drawing) => {
    expect(readMenu(drawing)).toEqual(['Pad Thai = 14.00', 'Laksa = 15.00']);
  });

  test.each([
    '~two eggs and bacon, add avocado for $4 more',
    '~feeds a family of up to 4',
    '~feta, tomato, dukkah and 2\n~poached eggs',
  ])('finds no price in the description %j', (description) => {
    expect(readMenu(`Big Breakfast      24\n${description}`)).toEqual(['Big Breakfast = 24.00']);
  });
});

describe('names', () => {
  test.each([
    '• Banana Bread 7.50',
    'Banana Bread | 7.50',
    'Banana Bread - 7.50',
    'Banana Bread…………7.50',
    'Banana Bread . . . . . 7.50',
    'Banana Bread.._..m     .7.50',
    'Banana Bread     wwww 7.50',
    'Banana Bread (V, GF) 7.50',
    'Banana Bread     VG     7.50',
  ])('removes the decoration from %s', (drawing) => {
    expect(readMenu(drawing)).toEqual(['Banana Bread = 7.50']);
  });
});
