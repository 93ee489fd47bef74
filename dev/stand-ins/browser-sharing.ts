import type { SharingService } from '@/services/sharing.service';
import { getPreviewSetting } from '../preview-settings';

function createTextUrl(text: string, type: string): string {
  if (getPreviewSetting('fault') === 'sharing') throw new Error('Injected fault: sharing');
  return URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
}

function downloadText(fileName: string, text: string, type: string) {
  const link = document.createElement('a');
  link.href = createTextUrl(text, type);
  link.download = fileName;
  link.click();
}

/** A CSV file or a text becomes a download, and a PDF becomes a printable page. */
export const browserSharingService: SharingService = {
  shareCsv: async ({ fileName, text }) => downloadText(fileName, text, 'text/csv'),
  shareText: async (text) => downloadText('shared.txt', text, 'text/plain'),
  sharePdf: async ({ html }) => void window.open(createTextUrl(html, 'text/html')),
  // The browser owns downloads, so the preview leaves no temporary file.
  deleteTemporaryFiles: async () => undefined,
};
