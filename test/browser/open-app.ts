import type { Page } from '@playwright/test';
import { buildStorageEntries, type DeviceState } from '../fixtures/device-state';

export interface OpenAppOptions {
  /** `null` is a fresh installation, which starts at the disclaimer. */
  device?: DeviceState | null;
  /** Raw storage entries, written after those of `device`. */
  entries?: [key: string, value: string][];
  url?: string;
}

// A file of the web export, which gives the page the app's origin without starting the app.
const STATIC_FILE_URL = '/metadata.json';

/** Runs in the page. The database and store names are those of `browserStorage`. */
function writeStorageEntries(entriesJson: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('cytally');
    request.onupgradeneeded = () => request.result.createObjectStore('records');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('records', 'readwrite');
      const store = transaction.objectStore('records');
      for (const [key, value] of JSON.parse(entriesJson)) store.put(value, key);
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    };
  });
}

/** Writes the device's storage without starting the app. */
export async function seedDevice(page: Page, { device = {}, entries = [] }: OpenAppOptions) {
  const allEntries = [...(device ? buildStorageEntries(device) : []), ...entries];
  await page.goto(STATIC_FILE_URL);
  await page.evaluate(writeStorageEntries, JSON.stringify(allEntries));
}

async function waitForFirstScreen(page: Page) {
  await page.waitForFunction(() => Boolean(document.getElementById('root')?.textContent));
}

/** Seeds the storage once, so `page.reload()` is a restart of the app on the same device. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  await seedDevice(page, options);
  await page.goto(options.url ?? '/');
  await waitForFirstScreen(page);
}
