import { viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeFiles } from '../native-files';

// expo-file-system runs unmocked, on the in-memory native module that it ships for Jest.
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: unknown) => error instanceof Error && 'code' in error,
  viewDocument: jest.fn(),
}));

const CSV_FILE = { uri: 'file:///cache/exports/a.csv', name: 'a.csv', format: 'csv' } as const;

/** Like expo-print, writes a file into the cache's Print directory. */
async function printToCache({ html }) {
  const file = new File(Paths.cache, 'Print', 'random.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write(html);
  return { uri: file.uri };
}

function listCacheNames() {
  return new Directory(Paths.cache).list().map((entry) => entry.name);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  getLocales.mockReturnValue([{ regionCode: 'DE' }]);
  printToFileAsync.mockImplementation(printToCache);
  await nativeFiles.removeExportedFiles();
});

test('the print engine is that of the platform', () => {
  const expected = { ios: 'webkit', android: 'chromium' }[Platform.OS];

  expect(nativeFiles.getPageSetup().engine).toBe(expected);
});

test.each([
  ['DE', 595, 842],
  ['US', 612, 792],
])(
  'region %s prints %i × %i points with margins and unscaled text',
  async (regionCode, width, height) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await nativeFiles.printPdf('report.pdf', '<p>Report</p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Report</p>',
      width,
      height,
      margins: { top: 40, right: 42, bottom: 44, left: 54 },
      textZoom: 100,
    });
  },
);

test('a printed PDF gets its name', async () => {
  const { uri } = await nativeFiles.printPdf('report.pdf', 'content');

  expect(uri).toBe(`${Paths.cache.uri}exports/report.pdf`);
});

test('a second PDF replaces the first of its name', async () => {
  await nativeFiles.printPdf('report.pdf', 'first');

  const { uri } = await nativeFiles.printPdf('report.pdf', 'second');

  expect(await new File(uri).text()).toBe('second');
});

test('a CSV is UTF-8 with its byte order mark and the appended text', async () => {
  const file = await nativeFiles.writeCsv('a.csv', '\uFEFFa');

  await nativeFiles.appendCsv(file, 'é');

  expect([...(await new File(file.uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0xc3, 0xa9]);
});

test('a second CSV replaces the first of its name', async () => {
  await nativeFiles.writeCsv('a.csv', 'first and longer');

  const { uri } = await nativeFiles.writeCsv('a.csv', 'second');

  expect(await new File(uri).text()).toBe('second');
});

test('a file is shared with its type and the anchor', async () => {
  const anchor = { x: 16, y: 700, width: 300, height: 52 };

  await nativeFiles.shareFile(CSV_FILE, anchor);

  expect(shareAsync).toHaveBeenLastCalledWith(CSV_FILE.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    anchor,
  });
});

test('a file is opened with its MIME type', async () => {
  await expect(nativeFiles.openFile(CSV_FILE)).resolves.toBe('opened');

  expect(viewDocument).toHaveBeenLastCalledWith({ uri: CSV_FILE.uri, mimeType: 'text/csv' });
});

test('a file type without a viewer is an outcome, not an error', async () => {
  viewDocument.mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'UNABLE_TO_OPEN_FILE_TYPE' }),
  );

  await expect(nativeFiles.openFile(CSV_FILE)).resolves.toBe('noViewer');
});

test('any other viewer error is thrown', async () => {
  viewDocument.mockRejectedValueOnce(Object.assign(new Error(), { code: 'NULL_PRESENTER' }));

  await expect(nativeFiles.openFile(CSV_FILE)).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
});

test('removal takes exports and stray print output, and nothing else in the cache', async () => {
  await nativeFiles.writeCsv('a.csv', 'content');
  await printToCache({ html: 'content' });
  new File(Paths.cache, 'font.ttf').create();

  await nativeFiles.removeExportedFiles();

  expect(listCacheNames()).toEqual(['font.ttf']);
});

test('a failed removal does not reject', async () => {
  await nativeFiles.writeCsv('a.csv', 'content');
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('Directory is in use');
  });

  await expect(nativeFiles.removeExportedFiles()).resolves.toBeUndefined();
});
