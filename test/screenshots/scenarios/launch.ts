import { failStorageListing } from '../../browser/storage';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'first-run', device: null },
  { name: 'unknown-link', url: '/unknown-route' },
  {
    name: 'crash',
    beforeOpen: failStorageListing,
    prepare: (page) => page.getByText('Cytally could not continue').waitFor(),
  },
];
