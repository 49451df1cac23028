/** Exports the Android bundle and checks its content: npx tsx scripts/check-bundle.ts */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

/** The budget that docs/performance.md explains. */
const MAX_BYTECODE_BYTE_COUNT = 5_290_000;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { ext: string }[] } };
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldlet-export-'));

function exportBundle(extraArguments: string[]): void {
  const exportArguments = ['-p', 'android', '--output-dir', outputDirectory, ...extraArguments];
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, BUILD_VARIANT: 'production', EXPO_OFFLINE: '1' },
  });
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readAndroidMetadata(): ExportMetadata['fileMetadata']['android'] {
  return readOutputJson<ExportMetadata>('metadata.json').fileMetadata.android;
}

after(() => rmSync(outputDirectory, { recursive: true }));

describe('a plain export', () => {
  before(() => exportBundle([]));

  test('has one icon font', () => {
    const fonts = readAndroidMetadata().assets.filter((asset) => asset.ext === 'ttf');
    assert.equal(fonts.length, 1);
  });

  test('has bytecode within the budget', (context) => {
    const byteCount = statSync(path.join(outputDirectory, readAndroidMetadata().bundle)).size;
    context.diagnostic(`bytecode: ${byteCount} bytes`);
    assert.ok(byteCount < MAX_BYTECODE_BYTE_COUNT, `The bytecode has ${byteCount} bytes.`);
  });
});

// A source map takes the debug information out of the bytecode, so it needs its own export.
describe('the source map', () => {
  before(() => exportBundle(['--source-maps']));

  function findSources(pattern: RegExp): string[] {
    const { sources } = readOutputJson<{ sources: string[] }>(
      `${readAndroidMetadata().bundle}.map`,
    );
    return sources.filter((source) => pattern.test(source));
  }

  test('has the three roots', () => {
    assert.equal(findSources(/^\/src\/roots\/\w+Root\./).length, 3);
  });

  test('has nothing from dev/', () => {
    assert.deepEqual(findSources(/^\/dev\//), []);
  });

  test('has no index of Paper, which would load every component', () => {
    assert.deepEqual(findSources(/react-native-paper\/lib\/module\/index\.js$/), []);
  });
});
