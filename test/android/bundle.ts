// Checks the JavaScript bundle that `expo export` builds for Android.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { runExpo } from '../../dev/scripts/runExpo';

const OUTPUT_DIRECTORY = 'build/android-bundle';

/** React Native ships the Hermes compiler for Linux on x64 only. */
const BYTECODE_FLAGS = process.arch === 'x64' ? [] : ['--no-bytecode'];

let sources;

before(async () => {
  await runExpo([
    'export',
    '--platform',
    'android',
    ...BYTECODE_FLAGS,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const sourceMapPath = readdirSync(OUTPUT_DIRECTORY, { recursive: true }).find((path) =>
    path.endsWith('.map'),
  );
  ({ sources } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, sourceMapPath), 'utf8')));
});

test('the bundle contains both native module bindings', () => {
  assert.ok(sources.includes('/modules/kelvmark-usb/index.ts'));
  assert.ok(sources.includes('/modules/kelvmark-video/index.ts'));
});

test('the bundle contains nothing from dev/, test/, bench/ or server/', () => {
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test|bench|server)\//.test(path)),
    [],
  );
});

test('the bundle contains no browser or server library', () => {
  assert.deepEqual(
    sources.filter((path) => /node_modules\/(react-native-web|react-dom|mediabunny|fastify)\//.test(path)),
    [],
  );
});
