import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

const APP_DIRECTORY = '../apps/mobile';

// The development build is compiled from the app's own project, so this one needs no plugins.
const { exp: appConfig } = getConfig(path.join(__dirname, APP_DIRECTORY), {
  skipPlugins: true,
  isPublicConfig: true,
});

function rebaseAssetPath(_key: string, value: unknown) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? path.posix.join(APP_DIRECTORY, value) : value;
}

const config: ExpoConfig = {
  ...JSON.parse(JSON.stringify(appConfig), rebaseAssetPath),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: './browser/favicon.png' },
};

export default config;
