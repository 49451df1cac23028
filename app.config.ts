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
  android: {
    package: variant.packageName,
    versionCode: 1,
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
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
      },
    ],
  ],
};

export default config;
