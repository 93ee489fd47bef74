// These checks refuse a file that is far over the limits before it is decoded or parsed, which
// takes many seconds on a phone. `selectTable` applies the exact row limit.
import { MAX_DATA_ROW_COUNT, MAX_FILE_SIZE_BYTES } from './limits';
import { ImportRefusalError } from './refusal';

const MAX_ESTIMATED_ROW_COUNT = 2 * MAX_DATA_ROW_COUNT;

const [LINE_FEED, CARRIAGE_RETURN, QUOTE] = [0x0a, 0x0d, 0x22];
const [COMMA, SEMICOLON] = [0x2c, 0x3b];

export function checkFileSize(sizeBytes: number) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new ImportRefusalError('TOO_LARGE');
}

export function checkEstimatedRowCount(rowCount: number) {
  if (rowCount > MAX_ESTIMATED_ROW_COUNT) throw new ImportRefusalError('TOO_MANY_ROWS');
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
      checkEstimatedRowCount(++rowCount);
    }
  }
}
