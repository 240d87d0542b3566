import type { Page } from '@playwright/test';
import { deleteApp } from 'firebase/app';
import type { User } from '@/services/auth-service';
import { createSignedInClient } from '../emulator/support/client';
import type { DeviceState } from '../fixtures/device-state';
import { openApp, seedDevice, type OpenAppOptions } from './open-app';

/**
 * Creates an account on the running backend and stores its session in the page, without starting
 * the app. A second page with the same `email` is a second device of that user.
 */
async function seedSession(page: Page, email?: string): Promise<User> {
  const { client, user } = await createSignedInClient(email);
  const key = `firebase:authUser:${client.auth.config.apiKey}:[DEFAULT]`;
  const value = JSON.stringify(client.auth.currentUser);
  await deleteApp(client.auth.app);
  await seedDevice(page, { device: null });
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  return user;
}

interface SignedInOptions extends Omit<OpenAppOptions, 'device'> {
  email?: string;
  /** A function can give the device's cases the new user's ID. It may also write server data. */
  device?: DeviceState | ((user: User) => DeviceState | Promise<DeviceState>);
}

/** As `openApp`, signed in as a new user, or as the user with `email`. */
export async function openSignedInApp(
  page: Page,
  { email, device, ...options }: SignedInOptions = {},
): Promise<User> {
  const user = await seedSession(page, email);
  const deviceState = typeof device === 'function' ? await device(user) : device;
  await openApp(page, { ...options, device: { ...deviceState, user } });
  return user;
}
