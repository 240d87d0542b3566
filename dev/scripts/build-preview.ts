import { buildPreview } from './preview';
import { runScript } from './run-script';

void runScript(async (signal) => {
  await buildPreview(signal);
  return true;
});
