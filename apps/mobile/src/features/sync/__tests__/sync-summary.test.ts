import { buildSavedCase } from '@test/fixtures/cases';
import { listComparisonRows } from '../comparison-rows';
import { getSyncSummary } from '../sync-summary';

const SYNCED = {
  isSignedIn: true,
  isOnline: true,
  isFullyLoaded: true,
  hasPulled: true,
  pullFailure: null,
  pendingCount: 0,
};

test.each<[object, string]>([
  [{}, 'Synced'],
  [{ isSignedIn: false, isOnline: false }, 'On this device'],
  [{ pendingCount: 1200 }, 'Pending 1,200'],
  [{ pendingCount: 3, isFullyLoaded: false }, 'Pending 3+'],
  [{ isFullyLoaded: false }, 'Checking…'],
  [{ hasPulled: false }, 'Checking…'],
  [{ isOnline: false }, 'Offline'],
  [{ pullFailure: 'unreachable', pendingCount: 2 }, 'Offline · 2'],
  [{ pullFailure: 'signedOut' }, 'Not syncing'],
])('the pill for %j reads "%s"', (facts, label) => {
  expect(getSyncSummary({ ...SYNCED, ...facts }).label).toBe(label);
});

describe('listComparisonRows', () => {
  test('lists only what differs', () => {
    const first = buildSavedCase({
      notes: 'Rouleaux',
      counts: { band: 1, monocyte: 1, basophil: 2 },
    });
    const second = buildSavedCase({ counts: { band: 2, basophil: 2 } });
    expect(listComparisonRows([first, second])).toEqual([
      { label: 'Morphology notes', values: ['Rouleaux', null] },
      { label: 'Band', values: ['1 (25.0%)', '2 (50.0%)'] },
      { label: 'Monocyte', values: ['1 (25.0%)', '0 (0.0%)'] },
    ]);
  });

  test('a cell that is not on the panel is not shown as zero', () => {
    const rows = listComparisonRows([buildSavedCase(), buildSavedCase({ panel: 'ext12' })]);
    expect(rows).toContainEqual({ label: 'Blast', values: ['Not assessed', '0 (0.0%)'] });
  });
});
