const SOURCE = 'apps/mobile/src';

/** A feature may import only the features that come before it, so features form no cycle. */
const FEATURE_ORDER = [
  'routing',
  'onboarding',
  'keyboard',
  'guide',
  'voice',
  'results',
  'counter',
  'setup',
  'sync',
  'credits',
  'insights',
  'export',
  'account',
  'cases',
  'settings',
  'home',
  'shell',
];

const getSourcePaths = (names) => names.map((name) => `${SOURCE}/${name}`);
const getFeaturePath = (name) => `${SOURCE}/features/${name}`;

const featureZones = FEATURE_ORDER.slice(0, -1).map((name, index) => ({
  target: getFeaturePath(name),
  from: FEATURE_ORDER.slice(index + 1).map(getFeaturePath),
  message: 'A feature may import only the features before it in FEATURE_ORDER.',
}));

exports.importZones = [
  ...featureZones,
  {
    target: getSourcePaths(['stores', 'components', 'theme', 'services', 'adapters']),
    from: `${SOURCE}/features`,
    message: 'Shared code may not import a feature.',
  },
  {
    target: getSourcePaths(['components', 'theme', 'services']),
    from: `${SOURCE}/stores`,
    message: 'Components, the theme and service interfaces hold no app state.',
  },
  {
    target: [
      'apps/mobile/app',
      ...getSourcePaths(['features', 'stores', 'components', 'theme', 'services']),
    ],
    from: `${SOURCE}/adapters`,
    message: 'Only entry points import adapters.',
  },
  { target: SOURCE, from: 'apps/mobile/app', message: 'Nothing imports a route.' },
  { target: ['packages', 'functions'], from: 'apps', message: 'Only the app imports the app.' },
  {
    target: ['packages', 'apps'],
    from: 'functions',
    message: 'Only the server imports the server.',
  },
  {
    target: ['apps', 'packages', 'functions'],
    from: ['dev', 'test'],
    message: 'Production code may not import from dev/ or test/.',
  },
];
