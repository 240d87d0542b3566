import sdkRanges from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';
import lockfile from '../../package-lock.json';

const sdkPackages = Object.entries(lockfile.packages as Record<string, { version: string }>)
  .map(([location, { version }]) => ({ name: location.split('node_modules/').at(-1), version }))
  .filter(({ name }) => name in sdkRanges);

test('every locked package that the Expo SDK pins is in its range', () => {
  expect(sdkPackages.filter(({ name, version }) => !satisfies(version, sdkRanges[name]))).toEqual(
    [],
  );
});

test('every package that the Expo SDK pins is locked once', () => {
  const names = sdkPackages.map(({ name }) => name);
  expect(names).toContain('react-native');
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
