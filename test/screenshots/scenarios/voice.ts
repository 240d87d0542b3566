import type { Panel } from '@cytally/domain';
import type { Page } from '@playwright/test';
import { SPEECH_STATE_KEY, type DevSpeechState } from '../../../dev/browser/browser-speech';
import { sayWords, toggleVoice } from '../../browser/voice';
import { buildDraft, MARROW_COUNTS } from '../../fixtures/cases';
import type { Scenario } from '../scenario';

const BLOOD_COUNTS = { segmented_neutrophil: 48, band: 3, lymphocyte: 25, monocyte: 6, nrbc: 2 };

function getCounterOptions(panel: Panel) {
  const draft =
    panel === 'marrow'
      ? buildDraft({ panel, target: null, counts: MARROW_COUNTS })
      : buildDraft({ panel, counts: BLOOD_COUNTS });
  return { device: { drafts: [draft] }, url: `/count/${draft.id}` };
}

async function showBanner(page: Page, transcript: string, expectedText: string) {
  await toggleVoice(page);
  await sayWords(page, transcript);
  await page.getByText(expectedText).waitFor();
  // The dev field is not part of the product.
  await page.getByLabel('Heard speech').evaluateAll((fields) => fields[0]?.remove());
}

function createHeardScenario(
  name: string,
  panel: Panel,
  transcript: string,
  expectedText: string,
): Scenario {
  return {
    name,
    ...getCounterOptions(panel),
    userTexts: [`“${transcript}`],
    prepare: (page) => showBanner(page, transcript, expectedText),
  };
}

function createDeviceScenario(name: string, state: DevSpeechState, expectedText: string): Scenario {
  return {
    name,
    ...getCounterOptions('std6'),
    async prepare(page: Page) {
      await page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [SPEECH_STATE_KEY, state],
      );
      await toggleVoice(page);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  createHeardScenario('counted', 'std6', 'lymph', '“lymph”'),
  createHeardScenario(
    'not-recognized',
    'std6',
    'could you pass me the next slide',
    'not recognized',
  ),
  createHeardScenario('not-on-panel', 'std6', 'blast', 'not on this panel'),
  createHeardScenario('ambiguous', 'marrow', 'poly', 'Say “seg”'),
  createHeardScenario('immature-form', 'marrow', 'basophilic myelocyte', 'or say “basophil”'),
  createHeardScenario('immature-form-long-name', 'marrow', 'eo myelo', 'or say “eosinophil”'),
  {
    name: 'not-counted',
    ...getCounterOptions('std6'),
    async prepare(page) {
      await page.getByRole('button', { name: 'Pause' }).click();
      await showBanner(page, 'lymph', 'not counted');
    },
  },
  createHeardScenario('revised', 'ext12', 'mono>myelo', 'Check “mono”'),
  createHeardScenario('interrupted', 'std6', '!call', 'Tap to resume'),
  createHeardScenario('offline', 'std6', '!offline', 'No connection'),
  {
    name: 'offline-explanation',
    ...getCounterOptions('std6'),
    async prepare(page) {
      await showBanner(page, '!offline', 'No connection');
      await toggleVoice(page);
      await page.getByText('Voice needs a connection').waitFor();
    },
  },
  createDeviceScenario('permission', 'undetermined', 'Count by voice'),
  createDeviceScenario('denied', 'denied', 'Voice needs the microphone'),
  createDeviceScenario('recognition-denied', 'recognition_denied', 'needs Speech Recognition'),
  createDeviceScenario('network-consent', 'network_only', 'Use online recognition?'),
  createDeviceScenario('language-missing', 'language_missing', 'English isn’t installed'),
  createDeviceScenario('unavailable', 'unavailable', 'Voice isn’t available'),
];
