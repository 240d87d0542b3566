import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/scripts/prerequisites';
import { PREVIEW_URL } from '../dev/scripts/preview-address';

// This list replaces Playwright's own.
const DISABLED_FEATURES = [
  // The address bar's hidden popups cost over a second of CPU time in every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Only loopback resolves, so no test can depend on or reach another host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

export default defineConfig({
  outputDir: 'test-results',
  reporter: [['list'], ['./benchmark-table/reporter.ts']],
  forbidOnly: true,
  fullyParallel: true,
  workers: 1,
  // Timeouts only catch a hang; the benchmarks measure speed.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: {
    command: 'npm run serve:preview',
    cwd: '..',
    url: PREVIEW_URL,
    reuseExistingServer: true,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/capture.spec.ts',
      use: { deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
    },
    { name: 'audit', testMatch: 'screenshots/audit.spec.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.ts', timeout: 600_000 },
  ],
});
