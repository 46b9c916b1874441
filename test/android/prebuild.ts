// Checks the Android project that `expo prebuild` generates. Run it with `npx tsx test/android/prebuild.ts`.
import { XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const scratch = mkdtempSync(join(tmpdir(), 'kelvmark-prebuild-'));
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const run = (cwd, tool, ...args) =>
  execFileSync(resolve('node_modules/.bin', tool), args, { cwd, env, encoding: 'utf8' });
const autolinking = (command) =>
  JSON.parse(run('.', 'expo-modules-autolinking', command, '-p', 'android', '--json'));
const readText = (path) => readFileSync(join(scratch, 'android', path), 'utf8');
const readXml = (path) => XML.parseXMLAsync(readText(`app/src/main/${path}`));
const nameOf = ({ $ }) => $['android:name'];

let manifest;
let application;
let activity;

before(async () => {
  for (const path of [
    'package.json',
    'app.config.ts',
    'tsconfig.json',
    'assets',
    'modules',
    'plugins',
    'src',
  ]) {
    cpSync(path, join(scratch, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
  const prebuild = ['prebuild', '--platform', 'android', '--no-install'];
  run(scratch, 'expo', ...prebuild);
  // A second run, over the first one's output, must add nothing twice.
  run(scratch, 'expo', ...prebuild, '--no-clean');
  ({ manifest } = await readXml('AndroidManifest.xml'));
  [application] = manifest.application;
  [activity] = application.activity;
});

after(() => rmSync(scratch, { recursive: true }));

test('the app is app.kelvmark, in portrait, at the version of package.json', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  assert.match(readText('app/build.gradle'), /applicationId 'app\.kelvmark'/);
  assert.ok(readText('app/build.gradle').includes(`versionName "${version}"`));
  assert.equal(activity.$['android:screenOrientation'], 'portrait');
});

test('with every linked library’s manifest merged in, four permissions remain', async () => {
  const folders = [
    ...autolinking('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(autolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const libraries = await Promise.all(
    folders.map((folder) =>
      XML.readXMLAsync({ path: join(folder, 'src/main/AndroidManifest.xml'), fallback: '<manifest/>' }),
    ),
  );
  const added = libraries.flatMap((library) => library.manifest['uses-permission'] ?? []);
  assert.ok(added.length > 0, 'No library manifest was read');

  const own = manifest['uses-permission'];
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const remaining = new Set([...own, ...added].map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual(
    [...remaining].sort(),
    ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
});

test('no hardware is required to install it', () => {
  assert.deepEqual(
    manifest['uses-feature'].map((feature) => [nameOf(feature), feature.$['android:required']]),
    [
      ['android.hardware.usb.host', 'false'],
      ['android.hardware.camera', 'false'],
      ['android.hardware.camera.autofocus', 'false'],
    ],
  );
});

test('plugging in a supported camera opens the running app', async () => {
  const actions = activity['intent-filter'].flatMap(({ action }) => action.map(nameOf));
  assert.deepEqual(actions, ['android.intent.action.MAIN', ATTACHED]);
  assert.equal(activity.$['android:launchMode'], 'singleTask');
  assert.deepEqual(
    activity['meta-data'].map((entry) => [nameOf(entry), entry.$['android:resource']]),
    [[ATTACHED, '@xml/device_filter']],
  );

  const { resources } = await readXml('res/xml/device_filter.xml');
  assert.deepEqual(
    resources['usb-device'].map(({ $ }) => `${$['vendor-id']}:${$['product-id']}`),
    ['3034:22576', '3034:22592', '13428:17025', '13428:17185', '13428:17826', '13428:17858'],
  );
});

test('nothing is backed up or moved to another phone', async () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = (await readXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    const excluded = rules[way][0].exclude.map(({ $ }) => `${$.domain}/${$.path}`);
    assert.deepEqual(excluded, ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.']);
  }
});

test('Gradle has the properties that the records and the USB module rely on', () => {
  assert.match(readText('gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(readText('gradle.properties'), /^reactNativeArchitectures=.*arm64-v8a/m);
});

test('every local module is autolinked, under a class that exists', () => {
  const linked = autolinking('resolve').modules.flatMap(({ projects }) => projects);
  for (const name of readdirSync('modules')) {
    const project = linked.find(({ sourceDir }) => sourceDir === resolve('modules', name, 'android'));
    assert.ok(project?.modules.length > 0, `${name} is not linked`);
    for (const { classifier } of project.modules) {
      const parts = classifier.split('.');
      const source = readFileSync(`${join(project.sourceDir, 'src/main/java', ...parts)}.kt`, 'utf8');
      assert.ok(source.includes(`package ${parts.slice(0, -1).join('.')}\n`), classifier);
      assert.ok(source.includes(`class ${parts.at(-1)} : Module()`), classifier);
    }
  }
});
