import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'first-run', device: null },
  { name: 'unknown-link', url: '/unknown-route' },
];
