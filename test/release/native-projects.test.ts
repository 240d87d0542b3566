import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { themes } from '@/theme/themes';
import { REPOSITORY_DIRECTORY, runQuietly } from '../../dev/scripts/run-command';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets'];

let projectDirectory: string;

function readProjectFile(filePath: string) {
  return readFile(path.join(projectDirectory, filePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'cytally-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(
      path.join(REPOSITORY_DIRECTORY, 'apps/mobile', name),
      path.join(projectDirectory, name),
      { recursive: true },
    );
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runQuietly(['expo', 'prebuild', '--no-install'], { directory: projectDirectory });
});

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the Android project', () => {
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  function getActivityAttributes() {
    return AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
  }

  test('requests only the permissions for sync, sound, voice and haptics', () => {
    const permissions = (manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('turns backup off', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'],
    ).toBe('false');
  });

  test('raises the storage limit to 200 MB', async () => {
    expect(await readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });

  test('opens cytally links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('cytally');
  });

  test('allows every orientation', () => {
    expect(getActivityAttributes()['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps its activity through a rotation and a keyboard connection', () => {
    expect(getActivityAttributes()['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'keyboard', 'navigation']),
    );
  });

  test('draws no default focus highlight, which would cover the Counter', async () => {
    const styles = await AndroidConfig.Styles.readStylesXMLAsync({
      path: path.join(projectDirectory, 'android/app/src/main/res/values/styles.xml'),
    });
    expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' })).toMatchObject(
      {
        'android:defaultFocusHighlightEnabled': 'false',
      },
    );
  });

  test('has a monochrome icon', async () => {
    expect(
      await readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain('<monochrome');
  });

  test.each([
    ['values', themes.light],
    ['values-night', themes.dark],
  ])("has the theme's background as the splash color in %s", async (resourceDirectory, theme) => {
    expect(
      await readProjectFile(`android/app/src/main/res/${resourceDirectory}/colors.xml`),
    ).toContain(`<color name="splashscreen_background">${theme.colors.background}</color>`);
  });
});

describe('the iOS project', () => {
  let infoPlist: ReturnType<typeof plist.parse>;

  beforeAll(async () => {
    infoPlist = plist.parse(await readProjectFile('ios/Cytally/Info.plist'));
  });

  test('states a purpose for the microphone and speech recognition only', () => {
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('voice counting'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('cell names'),
      // The dev client's build phase removes this one from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('has no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('excludes the storage from iCloud backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('opens cytally links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('cytally');
  });

  test('allows all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('targets iPhone and iPad', async () => {
    expect(await readProjectFile('ios/Cytally.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
