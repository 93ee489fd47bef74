import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerService } from '@/services/file-picker.service';
import { getPreviewSetting } from '../preview-settings';

export const browserFilePickerService: FilePickerService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      async readBytes() {
        if (getPreviewSetting('fault') === 'file-stall') return new Promise(() => undefined);
        return new Uint8Array(await file.arrayBuffer());
      },
    };
  },
};
