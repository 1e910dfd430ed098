import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = mkdtempSync(join(tmpdir(), 'carafe-prebuild-'));

function readOutput(relativePath) {
  return readFileSync(join(projectDirectory, relativePath), 'utf8');
}

// Prebuild runs on a copy, so that it cannot alter a developer's own native projects.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  const template = resolve('node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('check 12, offline use: the prebuild output', () => {
  it('removes INTERNET from the release manifest', () => {
    expect(readOutput('android/app/src/release/AndroidManifest.xml')).toContain(
      'android:name="android.permission.INTERNET" tools:node="remove"',
    );
  });

  it('keeps INTERNET for development builds', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain(
      '<uses-permission android:name="android.permission.INTERNET"/>',
    );
  });

  it('turns Android backup off', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('excludes the database from cloud backup', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<cloud-backup>.*<exclude domain="database".*<\/cloud-backup>/s,
    );
  });

  it.each([
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'c2dm.permission.RECEIVE',
    'BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks the permission %s', (permission) => {
    expect(readOutput(MAIN_MANIFEST)).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`));
  });

  it('turns Firebase Messaging auto-initialization off', () => {
    expect(readOutput(MAIN_MANIFEST)).toContain(
      'android:name="firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  it('excludes the database from iCloud backup before React Native starts', () => {
    expect(readOutput('ios/Carafe/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('has no push entitlement', () => {
    expect(readOutput('ios/Carafe/Carafe.entitlements')).not.toContain('aps-environment');
  });
});

it('declares SCHEDULE_EXACT_ALARM', () => {
  expect(readOutput(MAIN_MANIFEST)).toContain(
    '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>',
  );
});
