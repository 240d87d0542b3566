import { availableParallelism } from 'node:os';
import { assertServersCanStart, findChromium } from './prerequisites';
import { buildPreview } from './preview';
import { runCommand } from './run-command';
import { runScript } from './run-script';
import { formatTestCounts, parseTestCounts, sumTestCounts, type TestCounts } from './test-counts';
import { withBackend } from './with-backend';

// At least two, because `unit` and `audit` are the longest checks and would end on a single core.
const WORKER_COUNT = Math.min(4, Math.ceil(availableParallelism() / 2) + 1);

const JEST = ['jest', '--workerIdleMemoryLimit=1GB'] as const;
// A stall of the machine times out every browser test that is running, hence the retry.
const PLAYWRIGHT = [
  'playwright',
  'test',
  '--config=test',
  `--workers=${WORKER_COUNT}`,
  '--retries=1',
] as const;

const COMMANDS = {
  format: ['prettier', '--check', '--cache', '.'],
  lint: ['eslint', '.', '--max-warnings=0'],
  types: ['tsc', '--build'],
  release: [...JEST, '--maxWorkers=1', '--config=jest.release.config.js'],
  unit: [...JEST, `--maxWorkers=${WORKER_COUNT}`],
  emulator: [...JEST, '--maxWorkers=1', '--config=jest.emulator.config.js'],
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
  if (!isSuccessful || counts.flaky > 0) console.log(output);
  console.log(
    `${isSuccessful ? 'PASS' : 'FAIL'} ${name}: ${formatTestCounts(counts)}, ${seconds} s`,
  );
  return counts;
}

async function runInSequence(names: CheckName[], signal: AbortSignal): Promise<TestCounts[]> {
  const results = [];
  for (const name of names) results.push(await runCheck(name, signal));
  return results;
}

/** Waits for every sequence before it throws, so that none outlives the backend or the script. */
async function collectResults(sequences: Promise<TestCounts[]>[]): Promise<TestCounts[]> {
  const outcomes = await Promise.allSettled(sequences);
  return outcomes.flatMap((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
}

void runScript(async (signal) => {
  const selectedNames = parseCheckNames(process.argv.slice(2));
  const selectChecks = (...names: CheckName[]) =>
    names.filter((name) => selectedNames.includes(name));
  const browserChecks = selectChecks('e2e', 'audit');
  const needsBackend = selectChecks('emulator', ...browserChecks).length > 0;

  if (browserChecks.length > 0) findChromium();
  if (needsBackend) await assertServersCanStart();

  /** The emulator tests saturate the backend, so the browser checks start after them. */
  async function runBackendChecks(): Promise<TestCounts[]> {
    const emulatorResults = await collectResults([
      runInSequence(selectChecks('emulator'), signal),
      browserChecks.length > 0 ? buildPreview(signal).then(() => []) : Promise.resolve([]),
    ]);
    return [...emulatorResults, ...(await runInSequence(browserChecks, signal))];
  }

  const results = await collectResults([
    runInSequence(selectChecks('format', 'types', 'lint', 'release'), signal),
    runInSequence(selectChecks('unit'), signal),
    needsBackend ? withBackend({ signal }, runBackendChecks) : Promise.resolve([]),
  ]);
  const totals = sumTestCounts(results);
  console.log(`\n${formatTestCounts(totals)}`);
  return totals.failed === 0;
});
