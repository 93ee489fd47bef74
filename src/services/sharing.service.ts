import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { PdfPage } from '@/domain/export/pdf-page';

export interface CsvDocument {
  fileName: string;
  text: string;
}

export interface PdfDocument {
  fileName: string;
  html: string;
  page: PdfPage;
}

/** Each `share` function also resolves when the user cancels, so it never proves a delivery. */
export interface SharingService {
  shareCsv(document: CsvDocument): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes exported files and the copies that the pickers leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'Print'];

/** Left unset, Android's WebView scales the printed text by the system font size. */
const PRINT_TEXT_ZOOM_PCT = 100;

function deleteCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes the previous export first; the receiving app may still need it when sharing resolves. */
function prepareExportFile(fileName: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

export const expoSharingService: SharingService = {
  async shareCsv({ fileName, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf({ fileName, html, page: { width, height, margin } }) {
    // `margins` applies on iOS; Android takes them from the document's `@page` rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins,
      textZoom: PRINT_TEXT_ZOOM_PCT,
    });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
  },
};
