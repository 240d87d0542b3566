import { createWorkingCopy } from '@cytally/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { getTotalText, openCounter, tapTile } from '@test/app/counter';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';
import { buildCaseRecord, buildDraft, buildEventLog, MARROW_COUNTS } from '@test/fixtures/cases';
import * as bloodChartModule from '../charts/BloodChart';

const BLOOD_COUNTS = { segmented_neutrophil: 33, band: 1, lymphocyte: 66 };
const MARROW_DRAFT = { panel: 'marrow', target: 500, counts: MARROW_COUNTS };

async function openResult(draftFields = {}) {
  const draft = buildDraft({ stage: 'result', counts: BLOOD_COUNTS, ...draftFields });
  const url = `/count/${draft.id}/result`;
  return { services: await renderApp({ drafts: [draft], url }), url, id: draft.id };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function enterText(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await advanceTime();
}

function listStoredRecords(services, keyPrefix: string) {
  return [...services.storage.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => JSON.parse(json));
}

const listStoredCases = (services) =>
  listStoredRecords(services, 'case:').map((record) => record.content);

afterEach(() => jest.restoreAllMocks());

describe('a marrow result', () => {
  test('acceptance check 5: 60 myeloid and 20 erythroid cells give an M:E ratio of 3.00', async () => {
    await openCounter({ panel: 'marrow', target: 500 });
    tapTile('myelocyte', 60);
    tapTile('polychromatic_normoblast', 20);

    fireEvent.press(screen.getByTestId('finish-count'));
    await advanceTime();

    expect(screen.getByTestId('me-ratio')).toHaveTextContent('3.00');
  });

  test('shows the ICSH ratio, the NRBC line and each stage with its interval and share', async () => {
    await openResult(MARROW_DRAFT);

    expect(screen.getByTestId('me-ratio-icsh')).toHaveTextContent('2.89');
    expect(screen.getByTestId('nrbc-rate')).toHaveTextContent('22.8');
    expect(screen.getByTestId('result-row-blast')).toHaveAccessibleName(
      'Blast, count 23, 4.6%, 95% CI 2.9 to 6.8, 7.7% of series',
    );
  });

  test('a stage that was not seen has no share of its series', async () => {
    await openResult({ panel: 'marrow', counts: { myelocyte: 100 } });

    expect(screen.getByTestId('result-row-blast')).not.toHaveTextContent(/of series/);
  });

  test('"Count 100 more" reopens the Counter with a raised target', async () => {
    const { services } = await openResult(MARROW_DRAFT);

    await pressButton('Count 100 more');

    expect(getTotalText()).toHaveTextContent('500');
    expect(listStoredRecords(services, 'draft:')).toMatchObject([
      { stage: 'counting', target: 600, hasContinued: false },
    ]);
  });
});

describe('the WBC field', () => {
  test('accepts a decimal comma, and gives the ANC', async () => {
    await openResult();

    await enterText('wbc-input', '9,2');

    expect(screen.getByText('9,200 per µL')).toBeOnTheScreen();
    expect(screen.getByTestId('anc-value')).toHaveTextContent('3.13');
  });

  test('blocks Save while its unit is in doubt', async () => {
    const { services } = await openResult();
    await enterText('wbc-input', '4,500');

    await pressButton('Save');

    expect(screen.getByText(/could be a count per µL/)).toBeOnTheScreen();
    expect(listStoredCases(services)).toEqual([]);
  });

  test('saves a value above 100 once it is confirmed', async () => {
    const { services } = await openResult({ wbcText: '250' });
    await pressButton('Save');
    expect(listStoredCases(services)).toEqual([]);

    await pressButton('Confirm WBC');
    await pressButton('Save');

    expect(listStoredCases(services)).toMatchObject([{ wbc: { perMicroliter: 250_000 } }]);
  });

  test('asks again when a confirmed value changes', async () => {
    await openResult({ wbcText: '250', isWbcConfirmed: true });

    await enterText('wbc-input', '350');

    expect(screen.getByText('Is 350 ×10⁹/L right?')).toBeOnTheScreen();
    expect(screen.queryByTestId('anc-value')).toBeNull();
  });

  test('shows absolute values only after the NRBC question is answered', async () => {
    await openResult({ counts: { ...BLOOD_COUNTS, nrbc: 80 }, wbcText: '18.0' });
    expect(screen.queryByTestId('anc-value')).toBeNull();

    fireEvent.press(screen.getByRole('radio', { name: 'No, correct it' }));
    await advanceTime();

    expect(screen.getByTestId('corrected-wbc')).toHaveTextContent('10.00');
  });
});

describe('the text fields', () => {
  test('half-typed notes survive a restart', async () => {
    const { services, url } = await openResult();
    await enterText('notes-input', 'Toxic granul');

    await restartApp(services, url);

    expect(screen.getByTestId('notes-input')).toHaveDisplayValue('Toxic granul');
  });

  test('a quick phrase is added to the stored notes', async () => {
    const { services } = await openResult({ notes: 'Thick smear.' });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Left shift' }));
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: 'Left shift' })).toBeChecked();
    expect(listStoredRecords(services, 'draft:')).toMatchObject([
      { notes: 'Thick smear. Left shift.' },
    ]);
  });

  test('text stops at its limit, with the character count in view', async () => {
    await openResult();

    await enterText('identifier-input', 'A'.repeat(41));

    expect(screen.getByText('40 / 40')).toBeOnTheScreen();
  });

  test('typing does not render the chart again', async () => {
    const renderChart = jest.spyOn(bloodChartModule, 'BloodChart');
    await openResult();

    await enterText('identifier-input', 'H27');
    await enterText('notes-input', 'Left shift.');
    await enterText('wbc-input', '4.5');

    expect(renderChart).toHaveBeenCalledTimes(1);
  });
});

describe('leaving Result', () => {
  test('a double tap on Save stores one case under the first auto label', async () => {
    const { services, id } = await openResult();

    fireEvent.press(screen.getByTestId('save-case'));
    await pressButton('Save');

    expect(screen).toHavePathname(`/cases/${id}`);
    expect(listStoredCases(services)).toMatchObject([{ autoLabel: expect.stringMatching(/-1$/) }]);
  });

  test('Export saves, and leaves Case Detail below its screen', async () => {
    const { id } = await openResult();

    await pressButton(/^Export/);
    expect(screen).toHavePathname(`/cases/${id}/export`);
    act(() => router.back());

    expect(screen).toHavePathname(`/cases/${id}`);
  });

  test('"Save and next" starts from the initial target, without the identifier', async () => {
    const { services } = await openResult({
      panel: 'ext12',
      target: 200,
      initialTarget: 100,
      identifier: 'H27-1',
    });

    await pressButton('Save and next');

    expect(listStoredCases(services)).toMatchObject([{ identifier: 'H27-1', target: 200 }]);
    expect(listStoredRecords(services, 'draft:')).toMatchObject([
      { panel: 'ext12', target: 100, identifier: '', eventLog: '' },
    ]);
  });

  test('a count resumed at its target takes the next cell without the target sheet', async () => {
    await openResult();

    await pressButton('Resume counting');
    tapTile('band');

    expect(getTotalText()).toHaveTextContent('101');
    expect(screen.queryByTestId('target-sheet')).toBeNull();
  });

  test('a total of 0 cannot be saved, by button or by Enter', async () => {
    const { services } = await openResult({ counts: { nrbc: 2 } });

    fireEvent(screen.getByTestId('identifier-input'), 'submitEditing');
    await advanceTime();

    expect(screen.getByTestId('save-case')).toBeDisabled();
    expect(listStoredCases(services)).toEqual([]);
  });
});

describe('editing a saved case', () => {
  async function openEditor() {
    const record = buildCaseRecord({ notes: 'Rouleaux.' });
    const url = `/cases/${record.content.id}/edit`;
    return { services: await renderApp({ cases: [record], url }), url };
  }

  test('a change survives a restart, and the saved version stands until Save', async () => {
    const { services, url } = await openEditor();
    await enterText('notes-input', 'Rouleaux. Backgr');

    const restartedServices = await restartApp(services, url);
    expect(listStoredCases(restartedServices)).toMatchObject([{ notes: 'Rouleaux.' }]);
    await pressButton('Save');

    expect(listStoredCases(restartedServices)).toMatchObject([
      { notes: 'Rouleaux. Backgr', amendedAt: null },
    ]);
  });

  test('Cancel discards a change after a confirmation', async () => {
    const { services } = await openEditor();
    await enterText('notes-input', '');

    await pressButton('Cancel');
    await pressButton('Discard changes');

    expect(listStoredRecords(services, 'draft:')).toEqual([]);
    expect(listStoredCases(services)).toMatchObject([{ notes: 'Rouleaux.' }]);
  });

  test('the editor says when Save would also store changed counts', async () => {
    const record = buildCaseRecord();
    const workingCopy = {
      ...createWorkingCopy(record.content, record),
      eventLog: buildEventLog({ band: 7 }),
    };

    await renderApp({
      cases: [record],
      drafts: [workingCopy],
      url: `/cases/${workingCopy.id}/edit`,
    });

    expect(screen.getByText(/also stores the changed count of 7 cells/)).toBeOnTheScreen();
  });
});

test('the cell guide shows a series in maturation order', async () => {
  await renderApp({ url: '/guide?panel=marrow' });

  fireEvent.press(screen.getByRole('radio', { name: 'Erythroid' }));

  const cards = screen.getAllByTestId(/^guide-card-/);
  expect(cards.map((card) => within(card).getByRole('heading').props.children)).toEqual([
    'Proerythroblast',
    'Basophilic normoblast',
    'Polychromatic normoblast',
    'Orthochromatic normoblast',
  ]);
});
