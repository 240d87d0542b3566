import { stripVTControlCharacters } from 'node:util';

export interface TestCounts {
  passed: number;
  failed: number;
}

// Jest ends with "Tests: 1 failed, 2 passed, 3 total", Playwright with "  1 failed" and "  2 passed (3s)".
const SUMMARY_LINE_PATTERN = /^(Tests:.*| {2}\d+ (passed|failed).*)$/gm;

/** A check without tests, such as the linter, counts as one. So does a failure outside a test. */
export function parseTestCounts(output: string, isSuccessful: boolean): TestCounts {
  const summary = stripVTControlCharacters(output).match(SUMMARY_LINE_PATTERN)?.join() ?? '';
  const passed = Number(/(\d+) passed/.exec(summary)?.[1] ?? 0);
  const failed = Number(/(\d+) failed/.exec(summary)?.[1] ?? 0);
  return isSuccessful ? { passed: passed || 1, failed } : { passed, failed: failed || 1 };
}
