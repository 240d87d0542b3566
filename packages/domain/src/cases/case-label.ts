import dayjs from 'dayjs';
import { formatInteger } from '../statistics/wbc-input';
import type { SavedCase } from './case';

/** "Case yyyy-mm-dd-n" on the local date of `now`, with n above every n used on that date. */
export function getNextAutoLabel(now: number, usedLabels: readonly string[]): string {
  const prefix = `Case ${dayjs(now).format('YYYY-MM-DD')}-`;
  const highestNumber = usedLabels
    .filter((label) => label.startsWith(prefix))
    .reduce((highest, label) => Math.max(highest, Number(label.slice(prefix.length))), 0);
  return `${prefix}${highestNumber + 1}`;
}

export function getCaseLabel(savedCase: Pick<SavedCase, 'identifier' | 'autoLabel'>): string {
  return savedCase.identifier || savedCase.autoLabel;
}

export function formatCaseCount(caseCount: number): string {
  return caseCount === 1 ? '1 case' : `${formatInteger(caseCount)} cases`;
}

/** Distinguishes cases to which two offline devices gave the same auto label. */
export function getShortCaseId(caseId: string): string {
  return caseId.slice(0, 8);
}
