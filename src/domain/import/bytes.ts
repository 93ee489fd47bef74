/** Keeps a call below the engines' limits on the number of arguments. */
const CHUNK_SIZE_BYTES = 8192;

export function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Returns a string with one character for each byte. */
export function toBinaryString(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return chunks.join('');
}
