import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

/** Presses a share button, which is a download in the preview. */
export async function downloadFile(page: Page, testId = 'share-export') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(testId).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export function parseCsv(text: string) {
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}
