import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerService } from '@/services/file-picker.service';

export const browserFilePickerService: FilePickerService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
