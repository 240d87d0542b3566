import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'blood', url: '/guide' },
  { name: 'myeloid', url: '/guide?panel=marrow' },
  ...['Erythroid', 'Other'].map((label): Scenario => ({
    name: label.toLowerCase(),
    url: '/guide',
    prepare: (page) => page.getByRole('radio', { name: label }).click(),
  })),
];
