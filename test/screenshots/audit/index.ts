import type { Page } from '@playwright/test';
import { findClippedText } from './clipped-text';
import { findControlDefects } from './control-defects';
import { findLowContrast } from './low-contrast';

/** Runs in the page. An open sheet covers the screen, which another scenario audits. */
function findTopLayer(): Element {
  const sheets = [...document.querySelectorAll('[aria-modal=true]')];
  return sheets.filter((sheet) => sheet.checkVisibility()).at(-1) ?? document.body;
}

/** Returns one line for each defect on the screen. `userTexts` may be shortened by an ellipsis. */
export async function auditScreen(page: Page, userTexts: string[] = []): Promise<string[]> {
  const root = await page.evaluateHandle(findTopLayer);
  const defects = await Promise.all([
    root.evaluate(findClippedText, userTexts),
    root.evaluate(findLowContrast),
    root.evaluate(findControlDefects),
  ]);
  return [...new Set(defects.flat())];
}
