/** Exports the Android bundle and checks its content: npx tsx scripts/check-bundle.ts */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

/** The budget that docs/performance.md explains. */
const MAX_BYTECODE_BYTE_COUNT = 5_290_000;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { ext: string }[] } };
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldlet-export-'));

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readAndroidMetadata(): ExportMetadata['fileMetadata']['android'] {
  return readOutputJson<ExportMetadata>('metadata.json').fileMetadata.android;
}

function listSourcePaths(): string[] {
  return readOutputJson<{ sources: string[] }>(`${readAndroidMetadata().bundle}.map`).sources;
}

before(() => {
  const exportArguments = ['-p', 'android', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, BUILD_VARIANT: 'production', EXPO_OFFLINE: '1' },
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

test('the bundle has the three roots', () => {
  const rootPaths = listSourcePaths().filter((source) => /^\/src\/roots\/\w+Root\./.test(source));
  assert.equal(rootPaths.length, 3);
});

test('the bundle has nothing from dev/', () => {
  assert.deepEqual(
    listSourcePaths().filter((source) => source.startsWith('/dev/')),
    [],
  );
});

test('the bundle has one icon font', () => {
  const fonts = readAndroidMetadata().assets.filter((asset) => asset.ext === 'ttf');
  assert.equal(fonts.length, 1);
});

test('the bytecode is within its budget', (context) => {
  const byteCount = statSync(path.join(outputDirectory, readAndroidMetadata().bundle)).size;
  context.diagnostic(`bytecode: ${byteCount} bytes`);
  assert.ok(byteCount < MAX_BYTECODE_BYTE_COUNT, `The bytecode has ${byteCount} bytes.`);
});
