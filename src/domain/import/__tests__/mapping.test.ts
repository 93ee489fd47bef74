import { openImportFile } from '../import-file';
import { assignColumns, findMissingField } from '../mapping';
import { encodeLines } from './support';

function guessFile(header, row = header.replace(/[^,]+/g, '4')) {
  return openImportFile(encodeLines(header, row));
}

/** Returns the guessed headers of each field that has any, joined by `+`. */
function guessHeaders(header, row) {
  const { mapping } = guessFile(header, row);
  const headers = header.split(',');
  return Object.fromEntries(
    Object.entries(mapping)
      .filter(([, indexes]) => indexes.length > 0)
      .map(([field, indexes]) => [field, indexes.map((index) => headers[index]).join('+')]),
  );
}

test.each([
  [
    'Square',
    'Item Name,Variation Name,Categories,Reporting Category,Price,Online Sale Price,Option Value 1',
    {
      name: 'Item Name',
      variant: 'Variation Name',
      category: 'Reporting Category',
      price: 'Price',
    },
  ],
  [
    'Lightspeed O-Series',
    'ProductName,CategoryNames,SellPriceExTax,SellPriceIncTax,IsModifier',
    {
      name: 'ProductName',
      category: 'CategoryNames',
      price: 'SellPriceIncTax',
      isExtra: 'IsModifier',
    },
  ],
  [
    'Lightspeed X-Series',
    'name,product_category,variant_option_one_name,variant_option_one_value,supply_price,retail_price',
    {
      name: 'name',
      category: 'product_category',
      variant: 'variant_option_one_value',
      price: 'retail_price',
    },
  ],
  [
    'Clover',
    'Name,Alternate Name,Price,Price Type,Cost,Quantity,Modifier Groups,Categories',
    { name: 'Name', price: 'Price', category: 'Categories' },
  ],
  [
    'Loyverse',
    'Name,Category,Option 1 name,Option 1 value,Default price,Cost,Price [Main St]',
    { name: 'Name', category: 'Category', variant: 'Option 1 value', price: 'Price [Main St]' },
  ],
  [
    'SumUp',
    'Item name,Variations,Cost price,Price,Regular price (before sale),Modifiers,Category',
    { name: 'Item name', variant: 'Variations', price: 'Price', category: 'Category' },
  ],
  [
    'Shopify',
    'Title,Product Category,Type,Option1 Value,Option2 Value,Variant Compare At Price,Variant Price',
    {
      name: 'Title',
      category: 'Type',
      variant: 'Option1 Value+Option2 Value',
      price: 'Variant Price',
    },
  ],
  [
    'Epos Now',
    'Name,CostPriceIncTax,SalePriceExTax,SalePriceIncTax,CategoryId',
    { name: 'Name', price: 'SalePriceIncTax', category: 'CategoryId' },
  ],
])('guesses the columns of %s', (_, header, expectedHeaders) => {
  expect(guessHeaders(header)).toEqual(expectedHeaders);
});

test.each([
  ['Nom', 'Catégorie', 'Prix TTC'],
  ['Bezeichnung', 'Kategorie', 'Preis in EUR'],
  ['Nombre', 'Categoría', 'Precio (€)'],
  ['Produto', 'Categoria', 'Preço'],
  ['Nome', 'Categoria', 'Prezzo'],
  ['ITEM_NAME', 'menu  section', 'Price inc. GST'],
])('guesses %s, %s and %s', (name, category, price) => {
  expect(guessHeaders([name, category, price].join())).toEqual({ name, category, price });
});

test.each([
  'Cost',
  'Cost price',
  'Price (cost)',
  'Price ex GST',
  'Price (excl. tax)',
  'Price (cents)',
  'Sale price',
  'Compare at price',
  'Quantity',
  'Volume',
  'constructor',
])('does not guess the column %s', (header) => {
  expect(guessHeaders(`Name,Price,${header}`, 'Tea,,4')).toEqual({ name: 'Name' });
});

test.each([
  'Small,Regular,Medium,Large',
  'Regular price,Large price',
  'Price (Glass),Price (Bottle)',
  'Small (8oz),12 oz',
])('guesses %s as size prices', (headers) => {
  expect(guessHeaders(`Name,${headers}`)).toEqual({
    name: 'Name',
    sizePrices: headers.replaceAll(',', '+'),
  });
});

test('guesses a lone Regular price as the price', () => {
  expect(guessHeaders('Name,Regular price').price).toBe('Regular price');
});

test('does not guess a size column that holds no prices', () => {
  expect(guessHeaders('Name,Large,Glass', 'Negroni,20,Tumbler').sizePrices).toBe('Large');
});

test('prefers a column with values to a better-named empty one', () => {
  const { category } = guessHeaders('Name,Price,Reporting Category,Categories', 'Tea,4,,Hot');

  expect(category).toBe('Categories');
});

test.each([
  ['Extra', 'yes', { isExtra: 'Extra' }],
  ['Extra', 'Oat milk', { extra: 'Extra' }],
  ['Extras', 'Oat or soy', {}],
  ['Type', 'extra', { isExtra: 'Type' }],
  ['Type', 'Coffee', { category: 'Type' }],
])('tells by its values what %s holding %s is', (header, value, expectedHeaders) => {
  expect(guessHeaders(`Name,Price,${header}`, `Tea,4,${value}`)).toEqual({
    name: 'Name',
    price: 'Price',
    ...expectedHeaders,
  });
});

test.each([
  ['Foo,Price', 'name'],
  ['Name,Foo', 'price'],
  ['Name,Large', null],
])('with the headers %s, the missing field is %s', (header, expectedField) => {
  expect(findMissingField(guessFile(header).mapping)).toBe(expectedField);
});

test('assigning a column takes it from its previous field', () => {
  const { mapping } = guessFile('Name,Price,Foo');

  expect(assignColumns(mapping, 'sizePrices', [2, 1])).toMatchObject({
    price: [],
    sizePrices: [1, 2],
  });
});
