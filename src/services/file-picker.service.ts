import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** May be called only once. */
  readBytes(): Promise<Uint8Array>;
}

export interface FilePickerService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The picker's copy of the last file. It remains when that file was refused unread. */
let cachedCopy: File | null = null;

function deleteCachedCopy() {
  if (cachedCopy?.exists) cachedCopy.delete();
  cachedCopy = null;
}

export const expoFilePickerService: FilePickerService = {
  async pickFile() {
    deleteCachedCopy();
    // Android providers label CSV files inconsistently, so the content is judged and not the type.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    cachedCopy = file;
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes().finally(deleteCachedCopy),
    };
  },
};
