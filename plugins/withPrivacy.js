const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

// Debug builds keep both permissions, for Metro and the developer menu.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

const BACKUP_EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup: false` no longer stops a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${BACKUP_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${BACKUP_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// Documents/SQLite is expo-sqlite's default directory. The flag covers every file inside it.
const EXCLUDE_DATABASE_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

/** @type {import('expo/config-plugins').ConfigPlugin<{ sourcePath: string, contents: string }>} */
const withAndroidSourceFile = (config, { sourcePath, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', sourcePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);

/** @type {ConfigPlugin} */
const withPrivateAndroidApplication = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // expo-notifications links Firebase Messaging, which would otherwise register the device.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

/** @type {ConfigPlugin} */
const withIosBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DATABASE_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'wagter-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

/**
 * expo-notifications adds the push entitlement. Mods run in the reverse order of `plugins` in
 * app.json, so this plugin has to be listed before it.
 *
 * @type {ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * Keeps the user's data on the device. app.json holds the settings that Expo has a field for:
 * `allowBackup` and `blockedPermissions`.
 *
 * @type {ConfigPlugin}
 */
const withPrivacy = (config) =>
  withPlugins(config, [
    [
      withAndroidSourceFile,
      { sourcePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST },
    ],
    [
      withAndroidSourceFile,
      { sourcePath: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
    withPrivateAndroidApplication,
    withIosBackupExclusion,
    withoutPushEntitlement,
  ]);

module.exports = withPrivacy;
