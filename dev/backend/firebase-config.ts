import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../functions/bundle';
import functionsPackage from '../../functions/package.json';
import { LOOPBACK_HOST, PORTS } from './addresses';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const PROJECT_DIRECTORY = path.join(__dirname, 'dist');

function createFirebaseConfig(host: string) {
  return {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST },
      ui: { enabled: false },
      // Handler and rules tests use project IDs of their own.
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project whose functions are the dev entry, and returns its directory. */
export async function writeFirebaseProject(host: string): Promise<string> {
  const functionsDirectory = path.join(PROJECT_DIRECTORY, 'functions');
  const { main, engines, dependencies } = functionsPackage;
  await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
  await mkdir(functionsDirectory, { recursive: true });
  await Promise.all([
    bundleFunctions(
      path.join(REPOSITORY_DIRECTORY, 'dev/functions/index.ts'),
      path.join(functionsDirectory, main),
    ),
    writeFile(
      path.join(functionsDirectory, 'package.json'),
      JSON.stringify({ main, engines, dependencies }),
    ),
    writeFile(
      path.join(PROJECT_DIRECTORY, 'firebase.json'),
      JSON.stringify(createFirebaseConfig(host)),
    ),
  ]);
  return PROJECT_DIRECTORY;
}
