export type ImportMode = 'NEW' | 'APPEND' | 'REPLACE';

export type ImportTarget =
  | { mode: 'NEW'; venueId: string; menuName: string }
  | { mode: 'APPEND' | 'REPLACE'; menuId: string };

/** Words that tills put in a file's name and that say nothing about the menu. */
const FILLER_WORD = /\d|^(?:export|catalog|catalogue|items?|products?|inventory|library|copy)$/i;

const MAX_SUGGESTED_WORD_COUNT = 5;

/** `lunch_menu-2027-01-08.csv` becomes `Lunch menu`, numbered when a menu already has that name. */
export function suggestMenuName(fileName: string, existingNames: readonly string[]): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .split(/[\s_.()-]+/)
    .filter((word) => word !== '' && !FILLER_WORD.test(word));
  const fallbackName = existingNames.length === 0 ? 'Main menu' : 'Imported menu';
  const text = words.length > MAX_SUGGESTED_WORD_COUNT ? '' : words.join(' ');
  const baseName = text ? text.charAt(0).toUpperCase() + text.slice(1) : fallbackName;
  let name = baseName;
  for (let number = 2; existingNames.includes(name); number++) name = `${baseName} ${number}`;
  return name;
}
