/** Runs prebuild on a temporary copy and checks its output: npx tsx scripts/check-prebuild.ts */
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { STYLE_RANGES } from '../src/domain/style';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const MODULE_MANIFEST_PATH = 'modules/home-folders/android/src/main/AndroidManifest.xml';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'foldlet-prebuild-'));
const appDirectory = path.join(projectDirectory, 'android/app');

function runExpoTool(toolArguments: string[]): string {
  return execFileSync('npx', toolArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, BUILD_VARIANT: 'production', CI: '1', EXPO_OFFLINE: '1' },
  });
}

function readAppFile(relativePath: string): string {
  return readFileSync(path.join(appDirectory, relativePath), 'utf8');
}

function readManifest(sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return readAndroidManifestAsync(path.join(appDirectory, 'src', sourceSet, 'AndroidManifest.xml'));
}

async function listPermissions(sourceSet: string, isRemoved: boolean): Promise<string[]> {
  const { manifest } = await readManifest(sourceSet);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoTool(['expo', 'prebuild', '-p', 'android', '--no-install']);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the main manifest requests only INTERNET', async () => {
  assert.deepEqual(await listPermissions('main', false), ['android.permission.INTERNET']);
});

test('the release manifest removes INTERNET', async () => {
  assert.deepEqual(await listPermissions('release', true), ['android.permission.INTERNET']);
});

test('the main manifest removes the permissions that libraries add', async () => {
  assert.deepEqual((await listPermissions('main', true)).sort(), [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the module requests no permission', async () => {
  const { manifest } = await readAndroidManifestAsync(MODULE_MANIFEST_PATH);
  assert.equal(manifest['uses-permission'], undefined);
});

for (const [attribute, expectedValue] of [
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['android:supportsRtl', 'true'],
] as const) {
  test(`${attribute} is ${expectedValue}`, async () => {
    assert.equal(getMainApplicationOrThrow(await readManifest('main')).$[attribute], expectedValue);
  });
}

for (const section of ['cloud-backup', 'device-transfer']) {
  test(`${section} excludes every domain`, () => {
    const rules = readAppFile('src/main/res/xml/data_extraction_rules.xml');
    const body = rules.slice(rules.indexOf(`<${section}>`), rules.indexOf(`</${section}>`));
    const domains = [...body.matchAll(/<exclude domain="(\w+)"/g)].map(([, domain]) => domain);
    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  });
}

test('MainActivity handles only the scheme of the editor link', async () => {
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest('main')), [
    'foldlet',
  ]);
});

test('MainActivity allows every orientation', async () => {
  const mainActivity = getMainActivityOrThrow(await readManifest('main'));
  assert.equal(mainActivity.$['android:screenOrientation'], 'unspecified');
});

test("the module's activities have MainActivity's configChanges", async () => {
  const expected = getMainActivityOrThrow(await readManifest('main')).$['android:configChanges'];
  const { manifest } = await readAndroidManifestAsync(MODULE_MANIFEST_PATH);
  const actual = manifest.application?.[0]?.activity?.map(({ $ }) => $['android:configChanges']);
  assert.deepEqual(actual, [expected, expected]);
});

test('the index of each widget background is its corner radius', () => {
  const backgrounds = readAppFile('src/main/res/values/widget_backgrounds.xml');
  const radii = [...backgrounds.matchAll(/<item>@(drawable\/\w+)</g)].map(
    ([, resource]) => readAppFile(`src/main/res/${resource}.xml`).match(/radius="(\w+)"/)?.[1],
  );
  assert.deepEqual(
    radii,
    Array.from({ length: STYLE_RANGES.cornerDp.max + 1 }, (_, cornerDp) => `${cornerDp}dp`),
  );
});

test('the launcher icon has a monochrome layer', () => {
  assert.match(readAppFile('src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
});

test('the splash screen has a dark background at night', () => {
  const nightColors = readAppFile('src/main/res/values-night/colors.xml');
  assert.match(nightColors, /"splashscreen_background">#141316</);
});

test('release builds shrink code and resources', () => {
  const properties = readAppFile('../gradle.properties');
  assert.match(properties, /^android\.enableMinifyInReleaseBuilds=true$/m);
  assert.match(properties, /^android\.enableShrinkResourcesInReleaseBuilds=true$/m);
});

for (const className of ['HomeFoldersModule', 'HomeFoldersPackage']) {
  test(`autolinking finds ${className}`, () => {
    const output = runExpoTool(['expo-modules-autolinking', 'resolve', '-p', 'android', '--json']);
    assert.ok(output.includes(`"app.foldlet.homefolders.${className}"`));
  });
}
