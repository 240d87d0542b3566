import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildDraft } from '../fixtures/cases';
import { renderApp } from './render-app';

export async function openCounter(draftFields = {}, renderOptions = {}) {
  const draft = buildDraft(draftFields);
  return renderApp({ drafts: [draft], url: `/count/${draft.id}`, ...renderOptions });
}

export function tapTile(cellCode: string, tapCount = 1) {
  for (let index = 0; index < tapCount; index++) {
    act(() => fireGestureHandler(getByGestureTestId(`cell-gesture-${cellCode}`)));
  }
}

/** Also finds the total while a sheet covers it. */
export function getTotalText() {
  return screen.getByTestId('counter-total', { includeHiddenElements: true });
}
