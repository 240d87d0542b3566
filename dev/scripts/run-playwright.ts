import { assertServersCanStart, findChromium } from './prerequisites';
import { buildPreview } from './preview';
import { PREVIEW_URL } from './preview-address';
import { runCommand } from './run-command';
import { runScript } from './run-script';
import { withBackend } from './with-backend';

// Passes its arguments to Playwright, which serves the preview.
void runScript(async (signal) => {
  findChromium();
  await assertServersCanStart();
  await buildPreview(signal);
  return withBackend({ signal }, () => {
    console.log(`Preview: ${PREVIEW_URL}`);
    return runCommand(['playwright', 'test', '--config', 'test', ...process.argv.slice(2)], {
      signal,
    });
  });
});
