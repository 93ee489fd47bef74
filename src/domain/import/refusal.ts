import { formatNumber } from '../count';
import { MAX_DATA_ROW_COUNT, MAX_FILE_SIZE_MB } from './limits';

const ROW_LIMIT = `${formatNumber(MAX_DATA_ROW_COUNT)} rows`;

/** What the user is told about a file that cannot be imported. */
export const REFUSALS = {
  EMPTY: {
    title: 'This file has no menu rows',
    advice: 'Choose a file with one row for each item and its price.',
  },
  TOO_LARGE: {
    title: 'This file is too large',
    advice: `The limit is ${MAX_FILE_SIZE_MB} MB and ${ROW_LIMIT}. Save only your menu as a new CSV file.`,
  },
  TOO_MANY_ROWS: {
    title: 'This file has too many rows',
    advice: `The limit is ${ROW_LIMIT}. Split it into smaller files and import each one.`,
  },
  NOT_SPREADSHEET: {
    title: 'This file isn’t a spreadsheet',
    advice: 'Choose a CSV or Excel file. If it is one, open it and save it again as CSV.',
  },
  PASSWORD_PROTECTED: {
    title: 'This file is password-protected',
    advice: 'Open it, save a copy without the password and choose that copy.',
  },
  UNREADABLE: {
    title: 'This file couldn’t be opened',
    advice: 'If it is stored online, download it to this phone and try again.',
  },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export class ImportRefusalError extends Error {
  constructor(readonly code: RefusalCode) {
    super(`Import file refused with code ${code}`);
  }
}
