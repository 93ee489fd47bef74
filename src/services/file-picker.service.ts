import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePickerService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const expoFilePickerService: FilePickerService = {
  async pickFile() {
    // Android providers label CSV files inconsistently, so the content is judged and not the type.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
