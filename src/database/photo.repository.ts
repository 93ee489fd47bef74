import type { Transaction } from './database';

/** Returns the name of every photo file that a row refers to. */
export async function listPhotoFileNames(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.query<{ fileName: string }>(
    'SELECT file_name AS fileName FROM menu_photos',
  );
  return rows.map((row) => row.fileName);
}
