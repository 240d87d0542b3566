import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getTotalText, tapTile } from '@test/app/counter';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildCaseRecord, buildDraft } from '@test/fixtures/cases';
import { buildStorageEntries } from '@test/fixtures/device-state';

const THREE_CASES = [
  buildCaseRecord({ identifier: 'H27-20417', completedAt: new Date(2027, 0, 5, 9).getTime() }),
  buildCaseRecord({ identifier: 'H27-20931' }),
  buildCaseRecord({ identifier: 'BM-27-0114', panel: 'marrow' }),
];

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function openCaseDetail(caseFields) {
  const record = buildCaseRecord(caseFields);
  return renderApp({ cases: [record], url: `/cases/${record.content.id}` });
}

describe('Setup', () => {
  test('marrow starts at a target of 500', async () => {
    await renderApp({ url: '/setup' });

    fireEvent.press(screen.getByTestId('mode-marrow'));

    expect(screen.getByTestId('target-500')).toBeChecked();
  });

  test('the last choices are remembered', async () => {
    await renderApp({ url: '/setup' });
    fireEvent.press(screen.getByTestId('panel-ext12'));
    await pressButton('Start');
    await pressButton('Back');

    await pressButton('New count');

    expect(screen.getByTestId('panel-ext12')).toBeChecked();
  });

  test('the identifier is shown on the Counter', async () => {
    await renderApp({ url: '/setup' });
    fireEvent.changeText(screen.getByTestId('identifier-input'), 'H27-20931');

    await pressButton('Start');

    expect(screen.getByText('H27-20931 · Blood · 6-cell')).toBeOnTheScreen();
  });

  test('a count whose identifier was composed past the limit reopens after a restart', async () => {
    const services = await renderApp({ url: '/setup' });
    fireEvent.changeText(screen.getByTestId('identifier-input'), 'あ'.repeat(41));
    await pressButton('Start');
    tapTile('band');
    await advanceTime();

    await restartApp(services);

    expect(screen.getByText('あ'.repeat(40))).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('it lists the five most recent cases', async () => {
    await renderApp({
      cases: ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) =>
        buildCaseRecord({ identifier: `ID-${letter}` }),
      ),
    });

    expect(screen.getAllByText(/^ID-/).map((text) => text.props.children)).toEqual([
      'ID-F',
      'ID-E',
      'ID-D',
      'ID-C',
      'ID-B',
    ]);
  });

  test('a draft can be discarded', async () => {
    await renderApp({ drafts: [buildDraft({ counts: { band: 3 } })] });

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.queryByTestId('resume-draft')).toBeNull();
  });

  test('an unreadable record is reported and left untouched while the others open', async () => {
    const storage = createMemoryStorage([
      ...buildStorageEntries({ cases: THREE_CASES }),
      ['case:1:damaged', '{"schema'],
    ]);

    await renderApp({ services: { storage } });

    expect(screen.getByText('1 stored record cannot be opened')).toBeOnTheScreen();
    expect(screen.getAllByTestId('case-row')).toHaveLength(3);
    expect(storage.values.get('case:1:damaged')).toBe('{"schema');
  });
});

describe('Case List', () => {
  test('acceptance check 7: part of an accession identifier lists only the matching case', async () => {
    await renderApp({ cases: THREE_CASES, url: '/cases' });

    fireEvent.changeText(screen.getByTestId('case-search'), '2093');

    expect(screen.getByTestId('case-row')).toHaveTextContent(/H27-20931/);
  });

  test('acceptance check 11: a fresh install shows the empty state', async () => {
    await renderApp();

    await pressButton('All cases');

    expect(screen.getByText('No cases yet — start a count')).toBeOnTheScreen();
  });

  test('a search without a match says so', async () => {
    await renderApp({ cases: THREE_CASES, url: '/cases' });

    fireEvent.changeText(screen.getByTestId('case-search'), 'zzz');

    expect(screen.getByText('No matching cases')).toBeOnTheScreen();
  });

  test('a search without a match points to the drafts that it hides', async () => {
    const drafts = [buildDraft({ identifier: 'BM-27-0121', counts: { band: 3 } })];
    await renderApp({ cases: THREE_CASES, drafts, url: '/cases' });

    fireEvent.changeText(screen.getByTestId('case-search'), '0121');

    expect(screen.getByText(/^Only saved cases are searched/)).toBeOnTheScreen();
  });

  test('the mode filter lists one specimen', async () => {
    await renderApp({ cases: THREE_CASES, url: '/cases' });

    fireEvent.press(screen.getByRole('checkbox', { name: 'Marrow' }));

    expect(screen.getByTestId('case-row')).toHaveTextContent(/BM-27-0114/);
  });

  test('the date filter leaves out later cases', async () => {
    const { DatePicker } = await renderApp({ cases: THREE_CASES, url: '/cases' });
    await pressButton('To date');

    act(() => DatePicker.mock.lastCall[0].onSelect(new Date(2027, 0, 5).getTime()));

    expect(screen.getByTestId('case-row')).toHaveTextContent(/H27-20417/);
  });
});

describe('Case Detail', () => {
  test('a link to an unknown case shows the not-found state', async () => {
    await renderApp({ url: '/cases/unknown' });

    expect(screen.getByText('Case not found')).toBeOnTheScreen();
  });

  test('the notes are shown', async () => {
    await openCaseDetail({ notes: 'Rouleaux.' });

    expect(screen.getByText('Rouleaux.')).toBeOnTheScreen();
  });

  test('a WBC without the NRBC answer says where to give it', async () => {
    await openCaseDetail({
      counts: { band: 100, nrbc: 12 },
      wbc: { perMicroliter: 18_000, excludesNrbc: null },
    });

    expect(screen.getByText(/open Edit details/)).toBeOnTheScreen();
  });

  test('the delete confirmation names the case', async () => {
    await openCaseDetail({ identifier: 'H27-20931' });

    await pressButton('Delete case');

    expect(screen.getByText('Delete H27-20931?')).toBeOnTheScreen();
  });

  test('the saved version stands while a resumed count is unsaved', async () => {
    await openCaseDetail({ counts: { band: 100 } });
    await pressButton(/^Resume counting/);
    tapTile('band');

    await pressButton('Back');

    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
    expect(screen.getByTestId('result-row-band')).not.toHaveTextContent(/101/);
  });

  test('saving a resumed count marks the case as amended', async () => {
    await openCaseDetail({ counts: { band: 100 } });
    await pressButton(/^Resume counting/);
    tapTile('band');
    await pressButton('Finish');

    fireEvent.press(screen.getByTestId('save-case'));
    await advanceTime();

    expect(screen.getByText(/^Amended /)).toBeOnTheScreen();
  });

  test('a duplicate keeps the setup and starts at zero', async () => {
    await openCaseDetail({ panel: 'ext12', identifier: 'H27-20931' });

    await pressButton(/^Duplicate as a new count/);

    expect(screen.getByText('H27-20931 · Blood · 12-cell')).toBeOnTheScreen();
    expect(getTotalText()).toHaveTextContent('0');
  });

  test('a double tap on Duplicate starts one count', async () => {
    const { storage } = await openCaseDetail();
    const duplicateRow = screen.getByRole('button', { name: /^Duplicate as a new count/ });

    fireEvent.press(duplicateRow);
    fireEvent.press(duplicateRow);
    await advanceTime();

    expect([...storage.values.keys()].filter((key) => key.startsWith('draft:'))).toHaveLength(1);
  });

  test('deleting a case leaves its screen without showing the not-found state', async () => {
    const record = buildCaseRecord();
    const onCommit = jest.fn();
    await renderApp({ cases: [record], url: `/cases/${record.content.id}`, onCommit });
    await pressButton('Delete case');
    onCommit.mockClear().mockImplementation(() => screen.queryByText('Case not found') !== null);

    await pressButton('Delete');

    expect(onCommit).not.toHaveReturnedWith(true);
    expect(screen.getByTestId('new-count')).toBeOnTheScreen();
  });

  test('a case is deleted only after confirmation', async () => {
    const { storage } = await openCaseDetail();
    const countCaseKeys = () =>
      [...storage.values.keys()].filter((key) => key.startsWith('case:')).length;

    await pressButton('Delete case');
    expect(countCaseKeys()).toBe(1);
    await pressButton('Delete');
    expect(countCaseKeys()).toBe(0);
  });
});
