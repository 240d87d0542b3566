import { CaseRemoteError } from '@/services/case-remote';
import {
  createFakeCaseRemote,
  createFakeCaseServer,
  type RequestStep,
} from '@test/fakes/fake-case-remote';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { createSyncDevice, type SyncDevice } from '@test/fixtures/sync-device';
import { OVERLAP_MICROS } from '../engine/pull-cases';
import { USER } from './sync-setup';

export const DEVICE_COUNT = 3;

export interface Operation {
  type:
    | 'create'
    | 'edit'
    | 'startEdit'
    | 'saveEdit'
    | 'delete'
    | 'sync'
    | 'deliver'
    | 'drop'
    | 'toggleOutage'
    | 'restart'
    | 'skewClock'
    | 'wait';
  deviceIndex: number;
  /** Selects the case or the request that the operation applies to. */
  choice: number;
  durationMs: number;
}

interface PendingStep {
  step: RequestStep;
  sentAt: number;
  resolve: () => void;
  reject: (error: Error) => void;
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Three devices with the real stores and engine, on a network where each step of a request waits
 * until the schedule delivers or drops it. Every edit writes notes that no other edit has.
 */
export async function createSimulation() {
  const server = createFakeCaseServer();
  const clockOffsets = Array(DEVICE_COUNT).fill(0);
  const outages = Array(DEVICE_COUNT).fill(false);
  const createdCaseIds: string[] = [];
  /** The notes of each saved edit that no user has knowingly replaced or deleted. */
  const expectedNotes = new Set<string>();
  let pendingSteps: PendingStep[] = [];
  let isNetworkScheduled = false;
  let sequence = 0;

  function startDevice(index: number, storage?: SyncDevice['storage']) {
    const remote = createFakeCaseRemote(server);
    remote.controls.beforeStep = async (step) => {
      if (outages[index]) throw new CaseRemoteError('unreachable');
      if (!isNetworkScheduled) return;
      await new Promise<void>((resolve, reject) =>
        pendingSteps.push({ step, sentAt: Date.now(), resolve, reject }),
      );
    };
    const environment = {
      getNow: () => Date.now() + clockOffsets[index],
      createId: () => `id-${++sequence}`,
    };
    return createSyncDevice({ remote, user: USER, storage, environment });
  }

  const devices = await Promise.all(clockOffsets.map((_, index) => startDevice(index)));

  function settleSteps(steps: PendingStep[], isDelivered: boolean): void {
    pendingSteps = pendingSteps.filter((step) => !steps.includes(step));
    for (const step of steps) {
      if (isDelivered) step.resolve();
      else step.reject(new CaseRemoteError('unreachable'));
    }
  }

  async function createCase(device: SyncDevice): Promise<void> {
    const notes = `notes-${++sequence}`;
    createdCaseIds.push(await device.createCase(notes));
    expectedNotes.add(notes);
  }

  async function saveEdit(device: SyncDevice, caseId: string): Promise<void> {
    const draft = device.stores.drafts.getDraft(caseId);
    expectedNotes.delete(draft.base.savedCase.notes);
    expectedNotes.add(draft.notes);
    await device.saveDraft(caseId);
  }

  async function deleteCase(device: SyncDevice, caseId: string): Promise<void> {
    const { versions } = device.stores.overwrittenVersions.getState();
    for (const { savedCase } of [device.getEntry(caseId), ...versions]) {
      if (savedCase.id === caseId) expectedNotes.delete(savedCase.notes);
    }
    await device.deleteCase(caseId);
  }

  async function runOperation({ type, deviceIndex, choice, durationMs }: Operation): Promise<void> {
    const device = devices[deviceIndex];
    const selectItem = <Item>(items: readonly Item[]) => items[choice % items.length];
    const caseId = selectItem(device.stores.cases.getState().entries)?.savedCase.id;
    const draftId = selectItem(device.stores.drafts.getState().drafts)?.id;

    if (type === 'create') await createCase(device);
    if ((type === 'edit' || type === 'startEdit') && caseId)
      device.startEdit(caseId, `notes-${++sequence}`);
    if (type === 'edit' && caseId) await saveEdit(device, caseId);
    if (type === 'saveEdit' && draftId) await saveEdit(device, draftId);
    if (type === 'delete' && caseId) await deleteCase(device, caseId);
    if (type === 'sync') void device.engine.syncNow();
    if (type === 'deliver')
      settleSteps(
        pendingSteps.filter((_, index) => index % 4 !== choice % 5),
        true,
      );
    if (type === 'drop' && pendingSteps.length > 0) settleSteps([selectItem(pendingSteps)], false);
    if (type === 'toggleOutage') outages[deviceIndex] = !outages[deviceIndex];
    if (type === 'skewClock') clockOffsets[deviceIndex] += choice % 2 ? durationMs : -durationMs;
    if (type === 'restart') {
      device.engine.closeSession();
      devices[deviceIndex] = await startDevice(
        deviceIndex,
        createMemoryStorage(device.storage.values),
      );
    }
    if (type === 'wait') {
      jest.advanceTimersByTime(durationMs);
      // The server gives up on a commit within the overlap.
      const deadline = Date.now() - OVERLAP_MICROS / 1000;
      settleSteps(
        pendingSteps.filter(({ step, sentAt }) => step === 'commit' && sentAt < deadline),
        false,
      );
    }
    await flushPromises();
  }

  async function syncAllDevices(): Promise<void> {
    for (const device of [...devices, ...devices]) await device.engine.syncNow();
  }

  /** Starts from one synced case, runs `schedule`, then lets every device sync without faults. */
  async function runSchedule(schedule: readonly Operation[]): Promise<void> {
    await createCase(devices[0]);
    await syncAllDevices();
    isNetworkScheduled = true;
    for (const operation of schedule) await runOperation(operation);
    isNetworkScheduled = false;
    outages.fill(false);
    settleSteps(pendingSteps, true);
    await flushPromises();
    await syncAllDevices();
  }

  return {
    devices,
    createdCaseIds,
    expectedNotes,
    runSchedule,
    listDocuments: () => server.listDocuments(USER.id),
  };
}
