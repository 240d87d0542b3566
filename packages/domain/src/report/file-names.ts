import dayjs from 'dayjs';
import { getShortCaseId } from '../cases/case-label';
import type { Report } from './report';

// File names show in share sheets, logs and recent-file lists, so they never hold the identifier.

export function getReportFileName({ id, completedAt }: Report, extension: string): string {
  // A synced case ID is any string, and must not add a path segment.
  const shortCaseId = getShortCaseId(id).replace(/[^\w-]/g, '_');
  return `cytally-${dayjs(completedAt).format('YYYY-MM-DD')}-${shortCaseId}.${extension}`;
}

export function getCaseListFileName(now: number): string {
  return `cytally-cases-${dayjs(now).format('YYYY-MM-DD-HHmmss')}.csv`;
}
