import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime } from './render-app';

/** react-query notifies its observers on a timer. */
export function settleQueries() {
  return advanceTime(10);
}

/** Presses the button, and waits for the queries and mutations that it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleQueries();
}
