import type { ExportedFile, ExportFormat, ShareAnchor } from '@/services/file-service';

/** `contents` holds each file's text by name: the CSV, or the HTML of a PDF. */
export function createFakeFiles() {
  const contents = new Map<string, string>();

  function createFile(name: string, format: ExportFormat, text: string): ExportedFile {
    contents.set(name, text);
    return { uri: `file:///exports/${name}`, name, format };
  }

  return {
    contents,
    getPageSetup: () => ({ paperSize: 'A4', engine: 'chromium' }) as const,
    printPdf: jest.fn(async (name: string, html: string) => createFile(name, 'pdf', html)),
    writeCsv: jest.fn(async (name: string, text: string) => createFile(name, 'csv', text)),
    appendCsv: jest.fn(async ({ name }: ExportedFile, text: string) => {
      contents.set(name, contents.get(name) + text);
    }),
    openFile: jest.fn(async (_file: ExportedFile): Promise<'opened' | 'noViewer'> => 'opened'),
    shareFile: jest.fn(async (_file: ExportedFile, _anchor?: ShareAnchor) => {}),
    removeExportedFiles: jest.fn(async () => contents.clear()),
  };
}
