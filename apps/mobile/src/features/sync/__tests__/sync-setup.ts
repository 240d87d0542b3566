import { CaseRemoteError } from '@/services/case-remote';
import {
  createFakeCaseRemote,
  createFakeCaseServer,
  type FakeCaseServer,
  type RequestStep,
} from '@test/fakes/fake-case-remote';
import type { DeviceState } from '@test/fixtures/device-state';
import { createSyncDevice } from '@test/fixtures/sync-device';

export const USER = { id: 'user-a', email: 'a@lab.example' };
export const OTHER_USER = { id: 'user-b', email: 'b@lab.example' };

type Device = Awaited<ReturnType<typeof connectDevice>>;

export async function connectDevice(
  server: FakeCaseServer = createFakeCaseServer(),
  options: DeviceState & Pick<Parameters<typeof createSyncDevice>[0], 'storage' | 'isOnline'> = {},
) {
  const remote = createFakeCaseRemote(server);
  const device = await createSyncDevice({ remote, user: USER, ...options });
  return { ...device, server, controls: remote.controls };
}

export async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.engine.syncNow();
}

/** Two devices that both hold one synced case with the notes "Original". */
export async function connectTwoDevices() {
  const phone = await connectDevice();
  const tablet = await connectDevice(phone.server);
  const caseId = await phone.createCase('Original');
  await syncInOrder(phone, tablet);
  return { phone, tablet, caseId, server: phone.server };
}

/** Runs `action` once, when a request of the device next reaches `step`. */
export function interceptStep(
  { controls }: Device,
  step: RequestStep,
  action: () => unknown,
): void {
  controls.beforeStep = async (currentStep) => {
    if (currentStep !== step) return;
    controls.beforeStep = async () => {};
    await action();
  };
}

export function dropNextResponse(device: Device): void {
  interceptStep(device, 'response', () => Promise.reject(new CaseRemoteError('unreachable')));
}
