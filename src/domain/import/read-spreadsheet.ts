import '@kayahr/text-encoding/encodings/windows-1252';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { strFromU8 } from 'fflate';
import isUtf8 from 'isutf8';
import { read, type ParsingOptions } from 'xlsx';

import type { Row } from './cell';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { ImportRefusalError } from './refusal';
import { repackWorkbook } from './repack-workbook';
import { checkFileSize, checkTextSize } from './size-check';
import { listSheetRows, type Spreadsheet } from './spreadsheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const UTF_16_LE_SIGNATURE = [0xff, 0xfe];
const UTF_16_BE_SIGNATURE = [0xfe, 0xff];

const DELIMITERS = [
  { name: 'Commas', character: ',' },
  { name: 'Semicolons', character: ';' },
  { name: 'Tabs', character: '\t' },
  { name: 'Vertical bars', character: '|' },
];

/** The number of characters that are parsed with each delimiter to find the header. */
const LEADING_TEXT_LENGTH = 8192;

const SEPARATOR_LINE = /^"?sep=.*(?:\r\n?|\n)/i;

/** Some tills write an HTML table or Excel's XML format to a file named `.xls`. */
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html|table|meta)/i;

/** PDF, RTF, JSON, or the repeated control characters of any binary format. */
const OTHER_FORMAT = /^(?:%PDF|\s*\{|\s*\[\s*[{[]|(?:[^\0-\b]*[\0-\b]){4})/;

/** Values only: formatted text would turn a barcode into `9.30068E+12`. */
const READ_OPTIONS: ParsingOptions = {
  raw: true,
  dense: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function readWorkbook(data: Uint8Array | string): Spreadsheet {
  const type = typeof data === 'string' ? 'string' : 'array';
  const { Sheets } = read(data, { ...READ_OPTIONS, type });
  const grids = Object.entries(Sheets).map(([name, sheet]) => {
    const rows = listSheetRows(sheet);
    return { name, leadingRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT), readRows: () => rows };
  });
  return { format: 'WORKBOOK', grids };
}

function parseRows(text: string, options: ParsingOptions): Row[] {
  return Object.values(read(text, { ...READ_OPTIONS, ...options }).Sheets).flatMap(listSheetRows);
}

function splitText(text: string, parse: (text: string, delimiter: string) => Row[]): Spreadsheet {
  const leadingText = text.slice(0, LEADING_TEXT_LENGTH);
  const grids = DELIMITERS.map(({ name, character }) => ({
    name,
    leadingRows: parse(leadingText, character).slice(0, HEADER_SEARCH_ROW_COUNT),
    readRows: () => parse(text, character),
  }));
  return { format: 'TEXT', grids };
}

/** Given a `Uint8Array`, xlsx would use the global `TextDecoder`, which lacks UTF-16 on Hermes. */
function readUtf16Text(bytes: Uint8Array): Spreadsheet {
  return splitText(strFromU8(bytes, true), (text, delimiter) =>
    parseRows(text, { type: 'binary', FS: delimiter }),
  );
}

function readText(bytes: Uint8Array): Spreadsheet {
  const fileText = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
  if (MARKUP_START.test(fileText)) return readWorkbook(fileText.trimStart());
  if (OTHER_FORMAT.test(fileText.slice(0, LEADING_TEXT_LENGTH))) {
    throw new ImportRefusalError('NOT_SPREADSHEET');
  }
  return splitText(fileText.replace(SEPARATOR_LINE, ''), (text, delimiter) =>
    parseRows(`sep=${delimiter}\n${text}\n`, { type: 'string' }),
  );
}

function readBySignature(bytes: Uint8Array): Spreadsheet {
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) return readWorkbook(bytes);
  if (hasSignature(ZIP_SIGNATURE)) return readWorkbook(repackWorkbook(bytes));
  checkTextSize(bytes);
  if (hasSignature(UTF_16_LE_SIGNATURE)) return readUtf16Text(bytes);
  // xlsx reads only little-endian UTF-16, so each pair of bytes is swapped.
  if (hasSignature(UTF_16_BE_SIGNATURE))
    return readUtf16Text(bytes.map((_, index) => bytes[index ^ 1] ?? 0));
  return readText(bytes);
}

/** Judges a file by its content, never its name. Throws only `ImportRefusalError`. */
export function readSpreadsheet(bytes: Uint8Array): Spreadsheet {
  checkFileSize(bytes.length);
  try {
    return readBySignature(bytes);
  } catch (error) {
    if (error instanceof ImportRefusalError) throw error;
    // xlsx gives the cause only in its message.
    const isEncrypted = /password|encrypt/i.test(String(error));
    throw new ImportRefusalError(isEncrypted ? 'PASSWORD_PROTECTED' : 'NOT_SPREADSHEET');
  }
}
