import type { SavedCase } from '@cytally/domain';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { INSIGHT_DISCLAIMER } from '@/features/insights/disclaimer';
import { pressControl } from '@test/app/press-control';
import { advanceTime, renderApp } from '@test/app/render-app';
import { createFakeBackend } from '@test/fakes/fake-backend';
import { createFakeInsights } from '@test/fakes/fake-credits';
import { buildCaseRecord, buildSavedCase } from '@test/fixtures/cases';
import { buildInsight } from '@test/fixtures/credits';
import { BLOOD_CASE } from '@test/fixtures/reports';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const USER = { id: 'user-1', email: 'user@example.com' };

async function openExport(caseFields: Partial<SavedCase> = BLOOD_CASE) {
  const record = buildCaseRecord(caseFields);
  const { files } = await renderApp({ cases: [record], url: `/cases/${record.content.id}/export` });
  return files;
}

async function openExportWithInsight(insightFields = {}) {
  const savedCase = buildSavedCase(BLOOD_CASE);
  const backend = {
    ...createFakeBackend(),
    insights: createFakeInsights([buildInsight(savedCase, insightFields)]),
  };
  const { files } = await renderApp({
    user: USER,
    cases: [buildCaseRecord(savedCase, { ownerId: USER.id, syncState: 'synced' })],
    services: { backend },
    url: `/cases/${savedCase.id}/export`,
  });
  await advanceTime();
  return files;
}

function getSharedText(files) {
  return files.contents.get(files.shareFile.mock.lastCall[0].name);
}

/** Holds the next call of a file service function until the returned function is called. */
function deferNextCall(mock: jest.Mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async () => {
    resolveCall({ uri: 'file:///exports/late', name: 'late', format: 'pdf' });
    await advanceTime(100);
  };
}

test('exported files are removed at launch', async () => {
  const { files } = await renderApp();

  expect(files.removeExportedFiles).toHaveBeenCalledTimes(1);
});

describe('the Export screen', () => {
  test('opens the PDF in the viewer', async () => {
    const files = await openExport();

    await pressControl('button', 'Open');

    expect(files.openFile.mock.lastCall[0].name).toMatch(/^cytally-2027-01-0\d-3f9a1c07\.pdf$/);
  });

  test('anchors the share sheet at the share button', async () => {
    const files = await openExport();
    View.prototype.measureInWindow.mockImplementationOnce((callback) =>
      callback(120, 700, 250, 52),
    );

    await pressControl('button', 'Share PDF');

    expect(files.shareFile.mock.lastCall[1]).toEqual({ x: 120, y: 700, width: 250, height: 52 });
  });

  test('includes the notes by default', async () => {
    const files = await openExport();

    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).toContain('Toxic granulation');
  });

  test('leaves the notes out when their switch is off', async () => {
    const files = await openExport();

    await pressControl('switch', /Include notes/);
    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).not.toContain('Toxic granulation');
  });

  test('leaves the insight out by default', async () => {
    const files = await openExportWithInsight();

    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).not.toContain('Neutrophils predominate');
  });

  test('exports an insight with the disclaimer', async () => {
    const files = await openExportWithInsight();

    await pressControl('switch', /Include AI insight/);
    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).toContain('Neutrophils predominate');
    expect(getSharedText(files)).toContain(INSIGHT_DISCLAIMER);
  });

  test('labels an exported insight that is based on an earlier count', async () => {
    const files = await openExportWithInsight({ countsHash: 'earlier' });

    await pressControl('switch', /Include AI insight/);
    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).toContain('Based on an earlier count of this case.');
  });

  test('copies the report as text', async () => {
    await openExport();

    await pressControl('button', 'Copy as text');

    expect(setStringAsync.mock.lastCall[0]).toContain('Band: 11.0% (count 22, 95% CI 7.0-16.2)');
    expect(screen.getByText('Report copied as text')).toBeOnTheScreen();
  });

  test('says when the clipboard refused the text', async () => {
    await openExport();
    setStringAsync.mockResolvedValueOnce(false);

    await pressControl('button', 'Copy as text');

    expect(screen.getByText('The report could not be copied')).toBeOnTheScreen();
  });

  test('disables both actions while the file is being prepared', async () => {
    const files = await openExport();
    deferNextCall(files.printPdf);

    await pressControl('button', 'Share PDF');

    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Open' })).toBeDisabled();
  });

  test('shares nothing after the user has left', async () => {
    const files = await openExport();
    const finishPrinting = deferNextCall(files.printPdf);
    await pressControl('button', 'Share PDF');

    act(() => router.replace('/'));
    await finishPrinting();

    expect(files.shareFile).not.toHaveBeenCalled();
  });

  test('shares nothing when the notes are switched off during preparation', async () => {
    const files = await openExport();
    const finishPrinting = deferNextCall(files.printPdf);
    await pressControl('button', 'Share PDF');

    await pressControl('switch', /Include notes/);
    await finishPrinting();

    expect(files.shareFile).not.toHaveBeenCalled();
  });

  test('exports again after an option change has canceled an export', async () => {
    const files = await openExport();
    const finishPrinting = deferNextCall(files.printPdf);
    await pressControl('button', 'Share PDF');
    await pressControl('switch', /Include notes/);
    await finishPrinting();

    await pressControl('button', 'Share PDF');

    expect(getSharedText(files)).not.toContain('Toxic granulation');
  });

  test('says when the file could not be created', async () => {
    const files = await openExport();
    files.printPdf.mockRejectedValueOnce(new Error('No space left on device'));

    await pressControl('button', 'Share PDF');

    expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();
  });

  test('clears a failure when the retry succeeds', async () => {
    const files = await openExport();
    files.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await pressControl('button', 'Share PDF');

    await pressControl('button', 'Share PDF');

    expect(files.shareFile).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/could not be shared/)).toBeNull();
  });

  test('suggests sharing when no viewer is installed', async () => {
    const files = await openExport();
    files.openFile.mockResolvedValueOnce('noViewer');

    await pressControl('radio', 'CSV table');
    await pressControl('button', 'Open');

    expect(screen.getByText(/No app on this device opens CSV files\. Share/)).toBeOnTheScreen();
  });
});

describe('the Case List export', () => {
  async function startCaseListExport() {
    const { files } = await renderApp({
      cases: [buildCaseRecord(), buildCaseRecord()],
      url: '/cases',
    });
    const finishWriting = deferNextCall(files.appendCsv);
    await pressControl('button', 'Export');
    await pressControl('button', 'Export 2 cases as CSV');
    return { files, finishWriting };
  }

  test('shows progress while it writes', async () => {
    await startCaseListExport();

    expect(screen.getByText('0 of 2 written')).toBeOnTheScreen();
  });

  test('shares the file when it is complete', async () => {
    const { files, finishWriting } = await startCaseListExport();

    await finishWriting();

    expect(files.shareFile.mock.lastCall[0].name).toMatch(/^cytally-cases-[\d-]+\.csv$/);
  });

  test('shares nothing when the notes are switched off during preparation', async () => {
    const { files, finishWriting } = await startCaseListExport();

    await pressControl('switch', /Include notes/);
    await finishWriting();

    expect(files.shareFile).not.toHaveBeenCalled();
  });

  test('shares nothing after Cancel', async () => {
    const { files, finishWriting } = await startCaseListExport();

    await pressControl('button', 'Cancel');
    await finishWriting();

    expect(files.shareFile).not.toHaveBeenCalled();
  });
});
