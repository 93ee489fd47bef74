import { suggestMenuName } from '../target';

test.each([
  ['lunch_menu-2027-01-08.csv', [], 'Lunch menu'],
  ['catalog-2027-01-08.xlsx', [], 'Main menu'],
  ['export (2).csv', ['Drinks'], 'Imported menu'],
  ['one two three four five six.csv', [], 'Main menu'],
  ['drinks.csv', ['Drinks', 'Drinks 2'], 'Drinks 3'],
])('for %s beside the menus %j, suggests %s', (fileName, existingNames, expectedName) => {
  expect(suggestMenuName(fileName, existingNames)).toBe(expectedName);
});
