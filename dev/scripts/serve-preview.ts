import { servePreview } from './preview';
import { PREVIEW_URL } from './preview-address';
import { runScript } from './run-script';

console.log(`Preview: ${PREVIEW_URL}`);
void runScript(servePreview);
