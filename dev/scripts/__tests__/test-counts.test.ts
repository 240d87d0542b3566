import { parseTestCounts } from '../test-counts';

test("reads Jest's count of tests and not of suites", () => {
  const output =
    'Test Suites: 1 failed, 4 passed, 5 total\nTests:       2 failed, 31 passed, 33 total\n';
  expect(parseTestCounts(output, false)).toEqual({ passed: 31, failed: 2, flaky: 0 });
});

test("reads Playwright's colored summary", () => {
  const output =
    '\u001b[31m  3 failed\u001b[39m\n    [e2e] › a.spec.ts\n\u001b[32m  12 passed\u001b[39m (4s)\n';
  expect(parseTestCounts(output, false)).toEqual({ passed: 12, failed: 3, flaky: 0 });
});

test('counts a successful check without tests as one', () => {
  expect(parseTestCounts('', true)).toEqual({ passed: 1, failed: 0, flaky: 0 });
});

test('counts a suite that failed to load as a failure', () => {
  expect(parseTestCounts('Tests:       8 passed, 8 total\n', false)).toEqual({
    passed: 8,
    failed: 1,
    flaky: 0,
  });
});

test('counts a test that passed on its retry as flaky', () => {
  const output = '  1 flaky\n    [e2e] › a.spec.ts\n  12 passed (4s)\n';
  expect(parseTestCounts(output, true)).toEqual({ passed: 12, failed: 0, flaky: 1 });
});
