import { getPaperSize } from '@cytally/domain';
import { getLocales } from 'expo-localization';
import type { ExportedFile, ExportFormat, FileService } from '@/services/file-service';

// A page cannot print to a file, so the preview's "PDF" is the report's HTML, ready to be printed.
const MIME_TYPES = { pdf: 'text/html;charset=utf-8', csv: 'text/csv;charset=utf-8' };

function encodeText(text: string): Promise<Blob> {
  return new Response(text).blob();
}

export function createBrowserFiles(): FileService {
  const partsByUri = new Map<string, Blob[]>();
  const objectUrls: string[] = [];

  async function createFile(name: string, format: ExportFormat, text: string) {
    partsByUri.set(name, [await encodeText(text)]);
    return { uri: name, name, format };
  }

  function getParts({ uri }: ExportedFile): Blob[] {
    const parts = partsByUri.get(uri);
    if (!parts) throw new Error(`No exported file has the URI "${uri}"`);
    return parts;
  }

  function createObjectUrl(file: ExportedFile): string {
    const url = URL.createObjectURL(new Blob(getParts(file), { type: MIME_TYPES[file.format] }));
    objectUrls.push(url);
    return url;
  }

  return {
    getPageSetup: () => ({
      paperSize: getPaperSize(getLocales()[0].regionCode),
      engine: 'chromium',
    }),
    printPdf: (name, html) => createFile(`${name}.html`, 'pdf', html),
    writeCsv: (name, text) => createFile(name, 'csv', text),
    appendCsv: async (file, text) => void getParts(file).push(await encodeText(text)),

    async openFile(file) {
      // A browser has no viewer for CSV.
      if (file.format === 'csv') return 'noViewer';
      window.open(createObjectUrl(file));
      return 'opened';
    },

    async shareFile(file) {
      const link = document.createElement('a');
      link.href = createObjectUrl(file);
      link.download = file.name;
      link.click();
    },

    async removeExportedFiles() {
      partsByUri.clear();
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
