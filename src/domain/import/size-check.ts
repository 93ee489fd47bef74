// These checks refuse a file that is far over the limits before it is decoded or parsed, which
// takes many seconds on a phone. `selectTable` applies the exact row limit.
import { CFB } from 'xlsx';

import { toBinaryString } from './bytes';
import { MAX_DATA_ROW_COUNT, MAX_FILE_SIZE_BYTES } from './limits';
import { ImportRefusalError } from './refusal';
import { getUncompressedSizeBytes } from './zip-size';

const MAX_ESTIMATED_ROW_COUNT = 2 * MAX_DATA_ROW_COUNT;

/** About twice the XML of a till's export that has `MAX_DATA_ROW_COUNT` rows of 30 filled cells. */
const MAX_UNCOMPRESSED_SIZE_BYTES = 25 * 1024 * 1024;

/** Below this size, parsing a workbook costs little more than inflating it twice. */
const MIN_INSPECTED_SIZE_BYTES = 6 * 1024 * 1024;

const SHEET_TAIL_SIZE_BYTES = 4096;
const FILLED_CELL_ROW_NUMBER = /<c r="[A-Z]+(\d+)"[^>/]*><(?:v|f|is)\b/;

const [LINE_FEED, CARRIAGE_RETURN, QUOTE] = [0x0a, 0x0d, 0x22];
const [COMMA, SEMICOLON] = [0x2c, 0x3b];

interface ZipArchive {
  FileIndex: { name: string; content: Uint8Array }[];
}

export function checkFileSize(sizeBytes: number) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new ImportRefusalError('TOO_LARGE');
}

/** Counts the lines that hold more than delimiters, and not the line ends inside quotes. */
export function checkTextSize(bytes: Uint8Array) {
  let rowCount = 0;
  let isQuoted = false;
  let isRowFilled = false;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index]!;
    if (byte > QUOTE) {
      isRowFilled ||= byte !== COMMA && byte !== SEMICOLON;
    } else if (byte === QUOTE) {
      isQuoted = !isQuoted;
    } else if ((byte === LINE_FEED || byte === CARRIAGE_RETURN) && isRowFilled && !isQuoted) {
      isRowFilled = false;
      if (++rowCount > MAX_ESTIMATED_ROW_COUNT) throw new ImportRefusalError('TOO_MANY_ROWS');
    }
  }
}

/** Reads a row number from the end of a sheet's XML; 0 when no cell there is filled. */
function estimateRowCount(sheetXml: Uint8Array): number {
  const tail = toBinaryString(sheetXml.slice(-SHEET_TAIL_SIZE_BYTES));
  return Number(FILLED_CELL_ROW_NUMBER.exec(tail)?.[1] ?? 0);
}

export function checkZipSize(bytes: Uint8Array) {
  const sizeBytes = getUncompressedSizeBytes(bytes);
  if (sizeBytes > MAX_UNCOMPRESSED_SIZE_BYTES) throw new ImportRefusalError('TOO_LARGE');
  if (sizeBytes < MIN_INSPECTED_SIZE_BYTES) return;
  const archive: ZipArchive = CFB.read(bytes, { type: 'array' });
  const hasOversizedSheet = archive.FileIndex.some(
    ({ name, content }) =>
      name.endsWith('.xml') && estimateRowCount(content) > MAX_ESTIMATED_ROW_COUNT,
  );
  if (hasOversizedSheet) throw new ImportRefusalError('TOO_MANY_ROWS');
}
