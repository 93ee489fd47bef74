import { fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { insertAppliedSamplePlan } from '@dev/samples/sample-plan';
import { generateMenuItems } from '@dev/samples/generated-menu';
import { expandItem, renderMenuEditor } from '@test/support/menu-editor';
import { advanceTime, fillField, pressButton } from '@test/support/user-actions';

const ITEM_NAME_PATTERN = /^(Flat white|Espresso|Açaí bowl)$/;

function listShownItemNames() {
  return screen.queryAllByText(ITEM_NAME_PATTERN).map((text) => text.props.children);
}

async function dropRow(from, to) {
  fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from, to });
  await advanceTime();
}

async function seedPlanAndPhoto(transaction, { venueId, menuIds: [menuId] }) {
  await insertAppliedSamplePlan(transaction, menuId);
  await transaction.execute(
    `INSERT INTO menu_photos (id, venue_id, menu_id, file_name, captured_at)
     VALUES ('photo', ?, ?, 'board.jpg', ?)`,
    [venueId, menuId, transaction.timestamp],
  );
}

describe('the list', () => {
  test('sums the volumes of an item’s sizes', async () => {
    await renderMenuEditor();

    expect(screen.getByText('2 sizes · 1 extra · 50 a week')).toBeOnTheScreen();
  });

  test('expands an item to its sizes and extras', async () => {
    await renderMenuEditor();

    await expandItem('Flat white');

    expect(screen.getByText('Large')).toBeOnTheScreen();
    expect(screen.getByText('Oat milk')).toBeOnTheScreen();
  });

  test('offers typing, importing and scanning for an empty menu', async () => {
    await renderMenuEditor({ items: [] });

    for (const name of ['Add item', /^Import CSV/, /^Scan photo/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('has no link to saved plans without a plan', async () => {
    await renderMenuEditor();

    expect(screen.queryByRole('button', { name: /^Saved plans/ })).toBeNull();
  });

  test('links to saved plans when there is one', async () => {
    await renderMenuEditor({ seed: seedPlanAndPhoto });

    expect(screen.getByRole('button', { name: /^Saved plans/ })).toBeOnTheScreen();
  });

  test('says when the menu was repriced', async () => {
    await renderMenuEditor({ seed: seedPlanAndPhoto });

    expect(screen.getByText('3 items · Repriced on 8 Jan')).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long menu', async () => {
    await renderMenuEditor({ items: generateMenuItems(2000) });

    expect(screen.getAllByText(/^Dish \d+$/).length).toBeLessThan(50);
  });
});

describe('search', () => {
  test('shows only the matching items', async () => {
    await renderMenuEditor();

    await fillField('Search items', 'acai');

    expect(listShownItemNames()).toEqual(['Açaí bowl']);
  });

  test('says when nothing matches', async () => {
    await renderMenuEditor();

    await fillField('Search items', 'pizza');

    expect(screen.getByText('No items match')).toBeOnTheScreen();
  });

  test('offers no moves among the results', async () => {
    await renderMenuEditor();
    await fillField('Search items', 'coffee');

    await expandItem('Espresso');

    expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
  });
});

describe('reordering', () => {
  test('gives a dropped item the category above it', async () => {
    const { loadItems } = await renderMenuEditor();

    await dropRow(1, 4);

    expect((await loadItems()).at(-1)).toMatchObject({ name: 'Flat white', category: 'Breakfast' });
  });

  test('moves an item with a screen reader action', async () => {
    await renderMenuEditor();

    fireEvent(screen.getByRole('button', { name: /^Espresso/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime();

    expect(listShownItemNames()).toEqual(['Espresso', 'Flat white', 'Açaí bowl']);
  });

  test('moves an item with its arrow button', async () => {
    await renderMenuEditor();
    await expandItem('Flat white');

    await pressButton('Move down: Flat white');

    expect(listShownItemNames()).toEqual(['Espresso', 'Flat white', 'Açaí bowl']);
  });

  test('moves a category with its items', async () => {
    await renderMenuEditor();
    await pressButton('Move Coffee');

    await pressButton('Move down');

    expect(listShownItemNames()).toEqual(['Açaí bowl', 'Flat white', 'Espresso']);
  });

  test('restores the order when the write fails', async () => {
    const { connection } = await renderMenuEditor();
    connection.failNextWrite(/UPDATE menus/);

    await dropRow(1, 2);

    expect(screen.getByText(/order could not be saved/)).toBeOnTheScreen();
    expect(listShownItemNames()).toEqual(['Flat white', 'Espresso', 'Açaí bowl']);
  });
});

describe('deleting an item', () => {
  async function openDeleteDialog() {
    const app = await renderMenuEditor();
    await expandItem('Flat white');
    await pressButton('Delete Flat white');
    return app;
  }

  test('names the sizes and extras that go', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/with its 2 sizes and 1 extra/)).toBeOnTheScreen();
  });

  test('removes it from the list', async () => {
    await openDeleteDialog();

    await pressButton('Delete');

    expect(listShownItemNames()).toEqual(['Espresso', 'Açaí bowl']);
  });

  test('keeps it when the write fails', async () => {
    const { connection, countRows } = await openDeleteDialog();
    connection.failNextWrite(/UPDATE menus/);

    await pressButton('Delete');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(await countRows('menu_items')).toBe(3);
  });
});

describe('the menu’s options', () => {
  async function chooseOption(name) {
    const app = await renderMenuEditor({ seed: seedPlanAndPhoto });
    await pressButton('Menu options');
    await pressButton(name);
    return app;
  }

  test('renames the menu', async () => {
    await chooseOption('Rename menu');
    await fillField('Menu name', 'Winter menu');

    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Winter menu' })).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const { connection } = await chooseOption('Rename menu');
    await fillField('Menu name', 'Winter menu');
    connection.failNextWrite();

    await pressButton('Save name');

    expect(screen.getByText(/could not be renamed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Menu name')).toHaveDisplayValue('Winter menu');
  });

  test('counts what deleting the menu removes', async () => {
    await chooseOption('Delete menu');

    expect(screen.getByText(/Deletes 3 items, 1 plan and 1 photo/)).toBeOnTheScreen();
  });

  test('returns to the venue without the deleted menu', async () => {
    await chooseOption('Delete menu');

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Edit venue' })).toBeOnTheScreen();
    expect(screen.queryByText('Main menu')).toBeNull();
  });

  test('deletes the menu’s photo files', async () => {
    const { services } = await chooseOption('Delete menu');

    await pressButton('Delete');

    expect(services.photos.deleteFilesExcept).toHaveBeenLastCalledWith([]);
  });

  test('keeps the menu when its deletion fails', async () => {
    const { connection, countRows } = await chooseOption('Delete menu');
    connection.failNextWrite();

    await pressButton('Delete');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(await countRows('menus')).toBe(1);
  });
});
