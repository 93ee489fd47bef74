import { fireEvent, screen } from '@testing-library/react-native';
import { expandItem, renderMenuEditor } from '@test/support/menu-editor';
import { advanceTime, fillField, pressButton, pressControl } from '@test/support/user-actions';

async function fillNewItem(addButtonName = 'Add item') {
  const app = await renderMenuEditor();
  await pressButton(addButtonName);
  await fillField('Item name', 'Mocha');
  await fillField('Price', '5,50');
  return app;
}

async function openItem(name, options) {
  const app = await renderMenuEditor(options);
  await expandItem(name);
  await pressButton(new RegExp(`^Edit ${name}`));
  await screen.findByLabelText('Item name');
  return app;
}

describe('a new item', () => {
  test('appears in the list', async () => {
    await fillNewItem();

    await pressButton('Save item');

    expect(await screen.findByRole('button', { name: /^Mocha/ })).toHaveTextContent(/\$5\.50/);
  });

  test('takes an existing category in one tap', async () => {
    await fillNewItem();

    await pressControl('radio', 'Breakfast');

    expect(screen.getByLabelText('Category')).toHaveDisplayValue('Breakfast');
  });

  test('keeps only the category after "Save and add another"', async () => {
    await fillNewItem();
    await fillField('Category', 'Specials');

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Category')).toHaveDisplayValue('Specials');
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });

  test('starts in the category whose add button was pressed', async () => {
    await fillNewItem('Add item to Coffee');

    expect(screen.getByLabelText('Category')).toHaveDisplayValue('Coffee');
  });

  test('shows a message at each required field', async () => {
    await renderMenuEditor();
    await pressButton('Add item');

    await pressButton('Save item');

    expect(screen.getByText('Enter a name for this item.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a price.')).toBeOnTheScreen();
  });

  test('passes its price to its first size', async () => {
    await fillNewItem();

    await pressButton(/^Add size/);

    expect(screen.getByLabelText('Size 1 price')).toHaveDisplayValue('5,50');
  });

  test('takes its price back from its last size', async () => {
    await fillNewItem();
    await pressButton(/^Add size/);
    await fillField('Size 1 price', '6');

    await pressButton('Remove size 1');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('6');
  });

  test('is saved with its sizes and extras', async () => {
    const { loadItems } = await fillNewItem();
    await pressButton(/^Add size/);
    await fillField('Size 1 name', 'Mug');
    await pressButton(/^Add extra/);
    await fillField('Extra 1 name', 'Cream');
    await fillField('Extra 1 price', '0.5');

    await pressButton('Save item');

    expect((await loadItems()).at(-1)).toMatchObject({
      variants: [{ label: 'Mug', priceCents: 550 }],
      extras: [{ label: 'Cream', priceCents: 50 }],
    });
  });

  test('is saved once on a double tap', async () => {
    const { countRows } = await fillNewItem();
    const saveButton = screen.getByRole('button', { name: 'Save item' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await countRows('menu_items')).toBe(4);
  });

  test('stays in the form, unsaved, when the write fails', async () => {
    const { connection, countRows } = await fillNewItem();
    connection.failNextWrite(/UPDATE menus/);

    await pressButton('Save and add another');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Mocha');
    expect(await countRows('menu_items')).toBe(3);
  });

  test('is not discarded without asking', async () => {
    await fillNewItem();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing item', () => {
  const sizeCount = 300;
  const importedItem = {
    name: `Wine ${'very '.repeat(60)}old`,
    description: 'Notes. '.repeat(200).trim(),
    variants: Array.from({ length: sizeCount }, (_, index) => ({
      label: `Vintage ${index}`,
      sku: null,
      priceCents: 1000 + index,
      weeklyVolume: 0,
    })),
  };

  test('closes without asking when nothing changed', async () => {
    await openItem('Flat white');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Menu options' })).toBeOnTheScreen();
  });

  test('keeps the ids of the sizes and extras that remain', async () => {
    const { loadItems } = await openItem('Flat white');
    const [{ variants, extras }] = await loadItems();
    await pressButton('Remove size 1');
    await fillField('Size 1 price', '6.50');

    await pressButton('Save item');

    const [savedItem] = await loadItems();
    expect(savedItem.variants).toEqual([{ ...variants[1], priceCents: 650 }]);
    expect(savedItem.extras).toEqual(extras);
  });

  test('is unchanged when the write fails partway', async () => {
    const { connection, loadItems } = await openItem('Flat white');
    const expectedItems = await loadItems();
    await fillField('Size 1 price', '5');
    connection.failNextWrite(/INSERT INTO extras/);

    await pressButton('Save item');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(await loadItems()).toEqual(expectedItems);
  });

  test('shows hundreds of sizes a page at a time', async () => {
    await openItem('Wine', { items: [importedItem] });

    await pressButton('Show more (290 left)');

    expect(screen.getAllByLabelText(/^Size \d+ name$/)).toHaveLength(20);
  });

  test('saves with long text and with sizes that were never shown', async () => {
    const { loadItems } = await openItem('Wine', { items: [importedItem] });
    const [storedItem] = await loadItems();
    await fillField('Category', 'Cellar');

    await pressButton('Save item');

    expect(await loadItems()).toEqual([{ ...storedItem, category: 'Cellar' }]);
  });
});
