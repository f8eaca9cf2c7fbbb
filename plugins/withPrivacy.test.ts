import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PREBUILD_TIMEOUT_MS = 180_000;

let projectRoot;

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function readAndroidXml(sourcePath) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/${sourcePath}`));
}

async function readPermissions(sourceSet) {
  const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
  const getNames = (mergeRule) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'])
      .sort();
  return { requested: getNames(undefined), removed: getNames('remove') };
}

async function readAndroidApplication() {
  const { manifest } = await readAndroidXml('main/AndroidManifest.xml');
  return manifest.application[0];
}

// Prebuild uses the template inside the expo package, so it needs no network and no native SDK.
beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'wagter-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true, force: true }));

describe('Android', () => {
  it('turns backups off', async () => {
    expect((await readAndroidApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  it('removes the network and overlay permissions from release builds', async () => {
    expect((await readPermissions('release')).removed).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('requests only vibration and what debug builds need', async () => {
    expect((await readPermissions('main')).requested).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ]);
  });

  it('blocks the storage, push and install-referrer permissions', async () => {
    expect((await readPermissions('main')).removed).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('stops Firebase Messaging from registering the device', async () => {
    expect((await readAndroidApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  it('excludes the database directory from backups before React Native starts', () => {
    expect(readProjectFile('ios/Wagter/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('has no push entitlement', () => {
    expect(readProjectFile('ios/Wagter/Wagter.entitlements')).not.toContain('aps-environment');
  });

  it('supports phones and tablets', () => {
    expect(readProjectFile('ios/Wagter.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
