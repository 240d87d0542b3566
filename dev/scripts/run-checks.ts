import { assertServersCanStart, findChromium } from './prerequisites';
import { buildPreview } from './preview';
import { runCommand } from './run-command';
import { runScript } from './run-script';
import { parseTestCounts, type TestCounts } from './test-counts';
import { withBackend } from './with-backend';

// One Jest worker: with a cold cache, each further worker repeats the same Babel transforms.
const JEST = ['jest', '--maxWorkers=1', '--workerIdleMemoryLimit=2GB'] as const;
const PLAYWRIGHT = ['playwright', 'test', '--config=test', '--workers=2'] as const;

const COMMANDS = {
  format: ['prettier', '--check', '.'],
  lint: ['eslint', '.', '--max-warnings=0'],
  types: ['tsc', '--build'],
  release: [...JEST, '--config=jest.release.config.js'],
  unit: [...JEST],
  emulator: [...JEST, '--config=jest.emulator.config.js'],
  e2e: [...PLAYWRIGHT, '--project=e2e'],
  audit: [...PLAYWRIGHT, '--project=audit'],
} satisfies Record<string, [string, ...string[]]>;

type CheckName = keyof typeof COMMANDS;

function parseCheckNames(names: string[]): string[] {
  const allNames = Object.keys(COMMANDS);
  const unknownName = names.find((name) => !allNames.includes(name));
  if (unknownName)
    throw new Error(`Unknown check "${unknownName}". The checks are: ${allNames.join(', ')}.`);
  return names.length > 0 ? names : allNames;
}

/** Holds the output back until the check ends, because several checks run at a time. */
async function runCheck(name: CheckName, signal: AbortSignal): Promise<TestCounts> {
  console.log(`Started ${name}.`);
  const startTime = performance.now();
  let output = '';
  const isSuccessful = await runCommand(COMMANDS[name], {
    signal,
    onOutput: (text) => (output += text),
  });
  const counts = parseTestCounts(output, isSuccessful);
  const seconds = Math.round((performance.now() - startTime) / 1000);
  console.log(
    isSuccessful
      ? `PASS ${name} (${counts.passed} in ${seconds} s)`
      : `${output}\nFAIL ${name} (${seconds} s)`,
  );
  return counts;
}

async function runInSequence(names: CheckName[], signal: AbortSignal): Promise<TestCounts[]> {
  const results = [];
  for (const name of names) results.push(await runCheck(name, signal));
  return results;
}

void runScript(async (signal) => {
  const selectedNames = parseCheckNames(process.argv.slice(2));
  const selectChecks = (...names: CheckName[]) =>
    names.filter((name) => selectedNames.includes(name));
  const backendChecks = selectChecks('emulator', 'e2e', 'audit');
  const needsBrowser = selectChecks('e2e', 'audit').length > 0;

  if (needsBrowser) findChromium();
  if (backendChecks.length > 0) await assertServersCanStart();

  async function runBackendChecks(): Promise<TestCounts[]> {
    if (backendChecks.length === 0) return [];
    if (needsBrowser) await buildPreview(signal);
    return withBackend({ signal }, () => runInSequence(backendChecks, signal));
  }

  // Three sequences keep two cores busy, since the checks with a backend spend much time waiting.
  const outcomes = await Promise.allSettled([
    runInSequence(selectChecks('format', 'types', 'lint', 'release'), signal),
    runInSequence(selectChecks('unit'), signal),
    runBackendChecks(),
  ]);
  const results = outcomes.flatMap((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
  const sumCounts = (key: keyof TestCounts) =>
    results.reduce((sum, counts) => sum + counts[key], 0);
  console.log(`\n${sumCounts('passed')} passed, ${sumCounts('failed')} failed`);
  return sumCounts('failed') === 0;
});
