import {
  buildReport,
  CSV_HEADER,
  filterCases,
  getCaseListFileName,
  getReportFileName,
  renderCsvRows,
  renderReportCsv,
  renderReportHtml,
  type CaseFilter,
  type Report,
} from '@cytally/domain';
import type { ExportedFile, ExportFormat, FileService } from '@/services/file-service';
import type { Stores } from '@/stores/load-stores';

/** Small enough that touches and the progress bar are handled between two batches. */
const BATCH_SIZE = 100;

export interface ExportProgress {
  writtenCount: number;
  caseCount: number;
}

interface CaseListFileOptions {
  filter: CaseFilter;
  includesNotes: boolean;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

export async function createReportFile(
  files: FileService,
  report: Report,
  format: ExportFormat,
): Promise<ExportedFile> {
  const name = getReportFileName(report, format);
  return format === 'pdf'
    ? files.printPdf(name, renderReportHtml(report, files.getPageSetup()))
    : files.writeCsv(name, renderReportCsv(report));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Appends batch by batch, so that the text of thousands of cases is never in memory at once. */
export async function createCaseListFile(
  files: FileService,
  { cases, environment }: Pick<Stores, 'cases' | 'environment'>,
  { filter, includesNotes, signal, onProgress }: CaseListFileOptions,
): Promise<ExportedFile> {
  await cases.loadAllCases();
  const entries = filterCases(cases.getState().entries, filter);
  const caseCount = entries.length;
  const file = await files.writeCsv(getCaseListFileName(environment.getNow()), CSV_HEADER);

  for (let writtenCount = 0; writtenCount < caseCount; writtenCount += BATCH_SIZE) {
    onProgress({ writtenCount, caseCount });
    await yieldToEventLoop();
    if (signal.aborted) throw new Error(`Export aborted at ${writtenCount} of ${caseCount} cases`);
    const caseTexts = entries
      .slice(writtenCount, writtenCount + BATCH_SIZE)
      .map(({ savedCase }) => renderCsvRows(buildReport(savedCase, { includesNotes })));
    await files.appendCsv(file, caseTexts.join(''));
  }
  return file;
}
