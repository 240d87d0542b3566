import type { Page } from '@playwright/test';
import { getCallableUrl } from './credits';

function fulfillCallable(page: Page, name: string, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(getCallableUrl(name), (route) => route.fulfill({ headers, json }));
}

export function stubCallableResult(page: Page, name: string, result: unknown) {
  return fulfillCallable(page, name, { result });
}

export function stubCallableRefusal(page: Page, name: string, details: object) {
  return fulfillCallable(page, name, { error: { status: 'PERMISSION_DENIED', details } });
}

/** Each call fails as on a dropped connection. */
export function abortCallable(page: Page, name: string) {
  return page.route(getCallableUrl(name), (route) => route.abort());
}

/** Each call stays unanswered. */
export function blockCallable(page: Page, name: string) {
  return page.route(getCallableUrl(name), () => {});
}

/** The app believes that it is offline, while the preview can still load its images. */
export function reportOffline(page: Page) {
  return page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}
