// Signatures and field offsets of the ZIP central directory (PKWARE APPNOTE 4.3.12 and 4.3.16).
const END_RECORD = { signature: 0x06054b50, length: 22, entryCount: 10, directoryOffset: 16 };
const ENTRY = {
  length: 46,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};

/**
 * Adds up the uncompressed sizes that a ZIP archive declares, without inflating anything.
 * Throws a `RangeError` when the archive is truncated.
 */
export function getUncompressedSizeBytes(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let endOffset = bytes.length - END_RECORD.length;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;

  const entryCount = view.getUint16(endOffset + END_RECORD.entryCount, true);
  let entryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  let sizeBytes = 0;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    sizeBytes += view.getUint32(entryOffset + ENTRY.uncompressedSize, true);
    entryOffset +=
      ENTRY.length +
      view.getUint16(entryOffset + ENTRY.nameLength, true) +
      view.getUint16(entryOffset + ENTRY.extraLength, true) +
      view.getUint16(entryOffset + ENTRY.commentLength, true);
  }
  return sizeBytes;
}
