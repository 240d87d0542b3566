const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
];

const babelTransform = [
  'babel-jest',
  { configFile: require.resolve('./apps/mobile/babel.config.js') },
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dev|functions|apps/mobile)/.*dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/property-seed.ts'],
};

/** Component tests (.test.tsx) run once for each platform. */
function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = transform['\\.[jt]sx?$'];
  const platformTransform = [babelTransform[0], { ...babelTransform[1], caller }];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{apps,test}/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': platformTransform, '\\.mjs$': platformTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/test/app/setup.ts'],
  };
}

module.exports = {
  // With a cold cache, the first test of a file includes the Babel transform of the whole app.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{apps,packages,functions,dev}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': babelTransform },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
