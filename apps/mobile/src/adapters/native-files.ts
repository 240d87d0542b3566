import { getPaperSize, PAGE_MARGINS, PAPER_DIMENSIONS, type PageSetup } from '@cytally/domain';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService } from '@/services/file-service';

// Hermes provides it, but the ES2022 type library does not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here, and an app kill can leave a PDF behind before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

function getPageSetup(): PageSetup {
  return {
    paperSize: getPaperSize(getLocales()[0].regionCode),
    engine: Platform.OS === 'ios' ? 'webkit' : 'chromium',
  };
}

function prepareOutputFile(name: string): File {
  const outputDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, name);
}

function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const nativeFiles: FileService = {
  getPageSetup,

  async printPdf(name, html) {
    const { uri } = await printToFileAsync({
      html,
      ...PAPER_DIMENSIONS[getPageSetup().paperSize],
      // iOS only. Android takes its margins from the document's @page rule.
      margins: PAGE_MARGINS,
      // Android only. Its WebView would otherwise apply the system font scale to the page.
      textZoom: 100,
    });
    const file = prepareOutputFile(name);
    await new File(uri).move(file, { overwrite: true });
    return { uri: file.uri, name, format: 'pdf' };
  },

  async writeCsv(name, text) {
    const file = prepareOutputFile(name);
    // As bytes, so that no platform's string conversion can drop the leading byte order mark.
    file.write(new TextEncoder().encode(text));
    return { uri: file.uri, name, format: 'csv' };
  },

  async appendCsv({ uri }, text) {
    new File(uri).write(text, { append: true });
  },

  async openFile({ uri, format }) {
    try {
      await viewDocument({ uri, mimeType: FILE_TYPES[format].mimeType });
      return 'opened';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return 'noViewer';
      }
      throw error;
    }
  },

  shareFile: ({ uri, format }, anchor) => shareAsync(uri, { ...FILE_TYPES[format], anchor }),

  async removeExportedFiles() {
    await Promise.allSettled(
      [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME].map(async (name) => removeCacheDirectory(name)),
    );
  },
};
