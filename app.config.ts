import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BUILD_VARIANTS = {
  development: { name: 'Foldlet Dev', packageName: 'app.foldlet.dev' },
  production: { name: 'Foldlet', packageName: 'app.foldlet' },
};

const variantName = process.env.BUILD_VARIANT ?? 'production';
if (variantName !== 'development' && variantName !== 'production') {
  throw new Error(`BUILD_VARIANT must be "development" or "production", not "${variantName}".`);
}
const variant = BUILD_VARIANTS[variantName];

const config: ExpoConfig = {
  name: variant.name,
  slug: 'foldlet',
  version,
  scheme: 'foldlet',
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: variant.packageName,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FDF8FF',
        dark: { image: './assets/splash.png', backgroundColor: '#141316' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
      },
    ],
    './plugins/withOfflinePrivacy.ts',
    './plugins/withWidgetBackground.ts',
  ],
};

export default config;
