import { strFromU8, unzipSync, zipSync } from 'fflate';

import { ImportRefusalError } from './refusal';
import { checkEstimatedRowCount } from './size-check';

/** About twice the XML of a till's export that has `MAX_DATA_ROW_COUNT` rows of 30 filled cells. */
const MAX_UNCOMPRESSED_SIZE_BYTES = 25 * 1024 * 1024;

const SHEET_TAIL_SIZE_BYTES = 4096;
const FILLED_CELL_ROW_NUMBER = /<c r="[A-Z]+(\d+)"[^>/]*><(?:v|f|is)\b/;

/** Adds up the sizes that the archive declares, without inflating anything. */
function checkUncompressedSize(bytes: Uint8Array) {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      sizeBytes += originalSize;
      if (sizeBytes > MAX_UNCOMPRESSED_SIZE_BYTES) throw new ImportRefusalError('TOO_LARGE');
      return false;
    },
  });
}

/** Reads a row number from the end of a sheet's XML; 0 when no cell there is filled. */
function estimateRowCount(sheetXml: Uint8Array): number {
  const tail = strFromU8(sheetXml.subarray(-SHEET_TAIL_SIZE_BYTES), true);
  return Number(FILLED_CELL_ROW_NUMBER.exec(tail)?.[1] ?? 0);
}

/**
 * Checks the size of a zipped workbook and returns it without compression. fflate inflates it
 * because the inflater of xlsx can loop forever on damaged data.
 */
export function repackWorkbook(bytes: Uint8Array): Uint8Array {
  checkUncompressedSize(bytes);
  const files = unzipSync(bytes);
  for (const content of Object.values(files)) checkEstimatedRowCount(estimateRowCount(content));
  return zipSync(files, { level: 0 });
}
