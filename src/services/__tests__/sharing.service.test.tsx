// Runs over the in-memory file system that expo-file-system provides to the jest-expo preset.
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getPdfPage } from '@/domain/export/pdf-page';
import { expoSharingService } from '../sharing.service';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_DOCUMENT = { fileName: 'menu.pdf', html: '<p>Menu</p>', page: getPdfPage('AUD') };

function listCachedFileNames() {
  return Paths.cache.list().flatMap((directory) => directory.list().map((file) => file.name));
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(async () => {
  await expoSharingService.deleteTemporaryFiles();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const directory = new Directory(Paths.cache, 'Print');
    directory.create({ idempotent: true });
    const file = new File(directory, 'random-name.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('shares a CSV file with its name and text', async () => {
  await expoSharingService.shareCsv({ fileName: 'till.csv', text: 'Açaí,18.00' });

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['till.csv', 'Açaí,18.00']);
});

test('renames a printed PDF before sharing it', async () => {
  await expoSharingService.sharePdf(PDF_DOCUMENT);

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['menu.pdf', '<p>Menu</p>']);
});

test('prints on the document’s page', async () => {
  await expoSharingService.sharePdf(PDF_DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
  });
});

test('keeps only the latest export', async () => {
  await expoSharingService.sharePdf(PDF_DOCUMENT);
  await expoSharingService.shareCsv({ fileName: 'till.csv', text: 'a' });

  expect(listCachedFileNames()).toEqual(['till.csv']);
});

test('deletes the latest export with the temporary files', async () => {
  await expoSharingService.sharePdf(PDF_DOCUMENT);

  await expoSharingService.deleteTemporaryFiles();

  expect(listCachedFileNames()).toEqual([]);
});
