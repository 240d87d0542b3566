import type { Page } from '@playwright/test';

/** Types into the preview's stand-in for the microphone. Voice must be on. */
export async function sayWords(page: Page, transcript: string) {
  const field = page.getByLabel('Heard speech');
  await field.fill(transcript);
  await field.press('Enter');
}

export function toggleVoice(page: Page) {
  return page.getByRole('switch', { name: 'Voice' }).click();
}
