import type { Page } from '@playwright/test';

/** Makes every later write fail, as on a full device. */
export function failStorageWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The device is full', 'QuotaExceededError');
    };
  });
}

/** Makes the storage unreadable from the next launch on. */
export function failStorageListing(page: Page) {
  return page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new DOMException('The database cannot be read', 'UnknownError');
    };
  });
}
