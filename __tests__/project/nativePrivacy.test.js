import { readdirSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {
  autolinkedLibraries,
  read,
  readInfoPlist,
  readManifest,
  readXml,
} from '../support/nativeProjects';

const main = readManifest('android/app/src/main');
const release = readManifest('android/app/src/release');
const [application] = main.application;

const permissionsOf = manifest =>
  [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(permission => ({
    name: permission['android:name'].replace('android.permission.', ''),
    isRemoved: permission['tools:node'] === 'remove',
  }));

describe('the Android release', () => {
  let libraryManifests;
  beforeAll(async () => {
    const libraries = Object.values(await autolinkedLibraries());
    libraryManifests = libraries.flatMap(({ platforms: { android } }) =>
      readdirSync(android.sourceDir, { recursive: true })
        .filter(file => /AndroidManifest\w*\.xml$/.test(file))
        .map(file => readXml(path.join(android.sourceDir, file)).manifest[0]),
    );
  });

  test('keeps no permission of the app or its libraries but vibration', () => {
    const asked = [release, main, ...libraryManifests].flatMap(permissionsOf);
    const removed = permissionsOf(release)
      .filter(({ isRemoved }) => isRemoved)
      .map(({ name }) => name);
    const kept = asked
      .map(({ name }) => name)
      .filter(name => !removed.includes(name));

    expect(removed).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect([...new Set(kept)]).toEqual(['VIBRATE']);
  });

  test('opens nothing to other apps but the launcher activity', () => {
    const exported = [main, release, ...libraryManifests]
      .flatMap(manifest => manifest.application ?? [])
      .flatMap(
        ({ activity = [], service = [], receiver = [], provider = [] }) =>
          [activity, service, receiver, provider].flat(),
      )
      .filter(component => component['android:exported'] === 'true');

    expect(exported.map(component => component['android:name'])).toEqual([
      '.MainActivity',
    ]);
  });

  test('is signed with the firm’s key or not at all', () => {
    const gradle = read('android/app/build.gradle');
    const [, releaseType] = /buildTypes \{[^]*?release \{([^}]*)\}/.exec(
      gradle,
    );
    const [, releaseKey] = /signingConfigs \{[^]*?release \{([^}]*)\}/.exec(
      gradle,
    );

    expect(releaseType.match(/signingConfigs\..*/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
    expect(releaseKey).not.toMatch(/["']|debug/);
    expect(read('android/gradle.properties')).not.toContain('COACHING_');
  });

  test('stays out of backups before Android 12', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('stays out of %s', route => {
    const name = application['android:dataExtractionRules'].slice(1);
    const [rules] = readXml(`android/app/src/main/res/${name}.xml`)[
      'data-extraction-rules'
    ];
    const domains = ['root', 'file', 'database', 'sharedpref'].flatMap(
      domain => [domain, `device_${domain}`],
    );

    expect(rules[route]).toEqual([
      {
        exclude: expect.arrayContaining(
          [...domains, 'external'].map(domain => ({ domain, path: '.' })),
        ),
      },
    ]);
  });
});

describe('the iOS app', () => {
  const info = readInfoPlist();

  test('keeps the database in the folder that it excludes from backups', () => {
    const delegate = read('ios/CoachingWorkspace/AppDelegate.swift');

    expect(info.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
    expect(info).not.toHaveProperty('RNNitroSQLite_AppGroup');
    expect(
      read('node_modules/react-native-nitro-sqlite/ios/OnLoad.mm'),
    ).toMatch(
      /RNNitroSQLite_DatabaseLocation[^]*"ApplicationSupport"[^]*NSApplicationSupportDirectory/,
    );
    expect(delegate).toMatch(
      /didFinishLaunchingWithOptions[^}]*try excludeDatabaseFromBackup\(\)/,
    );
    expect(delegate).toMatch(
      /func excludeDatabaseFromBackup[^}]*\.applicationSupportDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
  });

  test('shares no files and has no background work', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  test('has only the usage text that its libraries force, and it is written', () => {
    const usages = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(usages).toEqual([
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('photos')],
    ]);
  });

  test('declares no tracking and no collected data', () => {
    expect(
      plist.parse(read('ios/CoachingWorkspace/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
