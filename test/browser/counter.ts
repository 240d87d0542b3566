import type { Page } from '@playwright/test';
import { buildDraft } from '../fixtures/cases';
import { openApp } from './open-app';

export async function openCounter(page: Page, draftFields = {}, device = {}) {
  const draft = buildDraft(draftFields);
  await openApp(page, { device: { drafts: [draft], ...device }, url: `/count/${draft.id}` });
  await page.getByTestId('counter-total').waitFor();
}
