import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { OpenAppOptions } from '../browser';

/** One state of one screen. Each file in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario extends OpenAppOptions {
  /** In kebab-case; the output directory is `screenshots/<file name>-<name>/`. */
  name: string;
  /** Runs before the app starts: for routes, permissions and the clock. */
  beforeOpen?: (page: Page) => Promise<unknown>;
  /** Replaces `openApp`, for a state that needs an account or server data before the app starts. */
  launch?: (page: Page) => Promise<unknown>;
  /** Brings the open app into the state, and waits until it is shown. */
  prepare?: (page: Page) => Promise<unknown>;
  /** User text that is not in `device`, such as what `prepare` types. It may end in an ellipsis. */
  userTexts?: string[];
}

const USER_TEXT_PREFIX_LENGTH = 12;
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export function loadScenarios(): Scenario[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const scenarios: Scenario[] = loadModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios;
    const area = path.parse(fileName).name;
    return scenarios.map((scenario) => ({ ...scenario, name: `${area}-${scenario.name}` }));
  });
}

/** The start of each text that a user typed, which identifies it in an excerpt too. */
export function getUserTextPrefixes({ device, userTexts = [] }: Scenario): string[] {
  const cases = [...(device?.cases ?? []).map(({ content }) => content), ...(device?.drafts ?? [])];
  const caseTexts = cases.flatMap((content) =>
    'notes' in content ? [content.identifier, content.specimenSource, content.notes] : [],
  );
  return [...userTexts, ...caseTexts, device?.user?.email ?? '']
    .filter((text) => text !== '')
    .map((text) => text.slice(0, USER_TEXT_PREFIX_LENGTH));
}
