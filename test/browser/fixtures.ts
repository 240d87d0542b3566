import { test as baseTest, expect, type Page } from '@playwright/test';

interface Fixtures {
  /** The stack traces of uncaught errors on every device of the test. Any entry fails the test. */
  pageErrors: string[];
  /** Returns a page with storage of its own: another device. */
  createDevice: () => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      context.on('weberror', (event) => pageErrors.push(String(event.error().stack)));
      await provide(pageErrors);
      expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  createDevice: async ({ browser, pageErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      page.on('pageerror', (error) => pageErrors.push(String(error.stack)));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
