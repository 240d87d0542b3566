import { stripVTControlCharacters } from 'node:util';

export interface TestCounts {
  passed: number;
  failed: number;
  /** Failed at first and passed on the retry. */
  flaky: number;
}

// Jest ends with "Tests: 1 failed, 2 passed, 3 total", Playwright with "  1 failed" and "  2 passed (3s)".
const SUMMARY_LINE_PATTERN = /^(Tests:.*| {2}\d+ (passed|failed|flaky).*)$/gm;

/** A check without tests, such as the linter, counts as one. So does a failure outside a test. */
export function parseTestCounts(output: string, isSuccessful: boolean): TestCounts {
  const summary = stripVTControlCharacters(output).match(SUMMARY_LINE_PATTERN)?.join() ?? '';
  const passed = Number(/(\d+) passed/.exec(summary)?.[1] ?? 0);
  const failed = Number(/(\d+) failed/.exec(summary)?.[1] ?? 0);
  const flaky = Number(/(\d+) flaky/.exec(summary)?.[1] ?? 0);
  return isSuccessful
    ? { passed: passed || 1, failed, flaky }
    : { passed, failed: failed || 1, flaky };
}

export function sumTestCounts(results: TestCounts[]): TestCounts {
  const sumField = (key: keyof TestCounts) => results.reduce((sum, counts) => sum + counts[key], 0);
  return { passed: sumField('passed'), failed: sumField('failed'), flaky: sumField('flaky') };
}

export function formatTestCounts({ passed, failed, flaky }: TestCounts): string {
  return `${passed} passed, ${failed} failed${flaky > 0 ? `, ${flaky} flaky` : ''}`;
}
