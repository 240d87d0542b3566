import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildDraft } from '../fixtures/cases';
import { renderApp } from './render-app';

export async function openCounter(draftFields = {}, renderOptions = {}) {
  const draft = buildDraft(draftFields);
  return renderApp({ drafts: [draft], url: `/count/${draft.id}`, ...renderOptions });
}

const TOUCHES_DOWN_EVENT_TYPE = 1;

/** Sends the event that the native gesture handler sends when fingers come down on a tile. */
export function touchTile(cellCode: string, fingerCount: number) {
  const { handlerTag } = getByGestureTestId(`cell-gesture-${cellCode}`);
  const changedTouches = Array.from({ length: fingerCount }, (_, id) => ({ id }));
  const event = { handlerTag, eventType: TOUCHES_DOWN_EVENT_TYPE, changedTouches };
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

export function tapTile(cellCode: string, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) touchTile(cellCode, 1);
}

/** Also finds the total while a sheet covers it. */
export function getTotalText() {
  return screen.getByTestId('counter-total', { includeHiddenElements: true });
}

export function getTile(label: string) {
  return screen.getByLabelText(label, { includeHiddenElements: true });
}

export function getLastHapticIntent(services) {
  return services.haptics.playPattern.mock.lastCall[0];
}
