import { exportBundles, PLATFORMS } from './export-bundles';

const EXPORT_TIMEOUT_MS = 30 * 60_000;

let bundles: Awaited<ReturnType<typeof exportBundles>>;

beforeAll(async () => {
  bundles = await exportBundles('javascript');
}, EXPORT_TIMEOUT_MS);

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  function findModules(pattern: RegExp) {
    return bundles[platform].modulePaths.filter((modulePath) => pattern.test(modulePath));
  }

  test('holds the production entry, the routes and the domain package', () => {
    expect(bundles[platform].modulePaths).toEqual(
      expect.arrayContaining([
        '/apps/mobile/index.tsx',
        '/apps/mobile/app/_layout.tsx',
        '/packages/domain/src/index.ts',
      ]),
    );
  });

  test('holds no development, test or server code', () => {
    expect(findModules(/^\/(dev|test|functions)\/|^\/(apps|packages)\/.*__tests__/)).toEqual([]);
  });

  test("holds none of the browser preview's packages", () => {
    expect(
      findModules(/node_modules\/(react-native-web|idb-keyval|@expo-google-fonts\/roboto)\//),
    ).toEqual([]);
  });
});
