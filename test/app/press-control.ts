import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './render-app';

/** Presses the control with `role` and `name`, and flushes the promises and renders that follow. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
