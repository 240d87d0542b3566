import type { PageSetup } from '@cytally/domain';

export type ExportFormat = 'pdf' | 'csv';

export interface ExportedFile {
  uri: string;
  name: string;
  format: ExportFormat;
}

/** The window rectangle at which an iPad's share popover points. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Creates files in a private cache directory and hands them to other apps. */
export interface FileService {
  getPageSetup(): PageSetup;
  /** `html` must be rendered for `getPageSetup()`. Replaces a file of the same name. */
  printPdf(name: string, html: string): Promise<ExportedFile>;
  /** Replaces a file of the same name. */
  writeCsv(name: string, text: string): Promise<ExportedFile>;
  appendCsv(file: ExportedFile, text: string): Promise<void>;
  openFile(file: ExportedFile): Promise<'opened' | 'noViewer'>;
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(file: ExportedFile, anchor?: ShareAnchor): Promise<void>;
  /** Never rejects: every launch calls it, which retries a removal that failed. */
  removeExportedFiles(): Promise<void>;
}
