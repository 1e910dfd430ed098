import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Only the release source set drops INTERNET, because a development build needs it to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup="false" no longer covers device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDED_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

const ANDROID_FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
};

// AsyncStorage keeps its database in this directory. It tries to exclude the database itself, but
// through a URL without the file scheme, and it ignores the result.
const EXCLUDE_FROM_BACKUP_SWIFT = `
    do {
      var supportURL = try FileManager.default.url(
        for: .applicationSupportDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try supportURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Application Support from backup: %@", error.localizedDescription)
    }
`;
const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

const withAndroidFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [relativePath, content] of Object.entries(ANDROID_FILES)) {
        const filePath = join(modConfig.modRequest.platformProjectRoot, relativePath);
        await mkdir(dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return modConfig;
    },
  ]);

const withApplicationAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // expo-notifications links Firebase Messaging, which would register for push at launch.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUDE_FROM_BACKUP_SWIFT)) return modConfig;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions method');
    }
    modConfig.modResults.contents = contents.replace(
      LAUNCH_METHOD_PATTERN,
      (signature) => signature + EXCLUDE_FROM_BACKUP_SWIFT,
    );
    return modConfig;
  });

/**
 * Closes the ways in which a default build could send data off the device. List it before
 * expo-notifications: mods run in reverse order, and that plugin adds the push entitlement.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidFiles,
    withApplicationAttributes,
    withoutPushEntitlement,
    withoutICloudBackup,
  ]);

export default withOfflineRelease;
