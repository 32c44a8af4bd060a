import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '@app/adapters/databaseFileName';
import { PHOTO_DIRECTORY_NAME } from '@app/domain/photoPath';
import tokens from '@app/theme/tokens.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

function readText(relativePath: string) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, group]) => group);
}

const { version } = JSON.parse(readText('package.json'));

describe('the Android project', () => {
  const RESOURCE_DIRECTORY = 'android/app/src/main/res';
  const PERMISSION_PATTERN = /<uses-permission\s+android:name="([^"]+)"/g;
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  function listBackupPaths(sectionName: string) {
    const [section] = listMatches(
      readText(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`),
      new RegExp(`<${sectionName}(.*)</${sectionName}>`, 'gs'),
    );
    return listMatches(section, /domain="file" path="([^"]+)"/g);
  }

  it('has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  it('declares or removes every permission that a library merges in', () => {
    const { packages } = JSON.parse(readText('package-lock.json'));

    const libraryPermissions = Object.keys(packages)
      .map(directory => `${directory}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(path.join(PROJECT_ROOT, manifestPath)))
      .flatMap(manifestPath =>
        listMatches(readText(manifestPath), PERMISSION_PATTERN),
      );

    expect(libraryPermissions).toContain('android.permission.CAMERA');
    expect(listMatches(manifest, PERMISSION_PATTERN)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('keeps only the permissions that the app uses', () => {
    const keptPermissions = listMatches(
      manifest,
      /<uses-permission android:name="[^"]+\.(\w+)" \/>/g,
    );

    expect(keptPermissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('does not mirror the English layout in a right-to-left locale', () => {
    expect(manifest).toContain('android:supportsRtl="false"');
  });

  it('transfers the database and the photos to a new device', () => {
    expect(listBackupPaths('device-transfer')).toEqual(
      expect.arrayContaining([DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME]),
    );
  });

  it('backs up only the database to the cloud', () => {
    expect(listBackupPaths('cloud-backup')).toEqual([
      DATABASE_FILE_NAME,
      `${DATABASE_FILE_NAME}-journal`,
    ]);
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ] as const)('has the %s colors of the theme', (scheme, directoryName) => {
    const colors = listMatches(
      readText(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`),
      />(#\w+)</g,
    );

    expect(colors).toEqual([
      tokens.swatches.teal[scheme],
      tokens.theme[scheme].background,
      tokens.theme[scheme].text,
    ]);
  });
});

describe('the iOS project', () => {
  const project = readText('ios/Tuckaway.xcodeproj/project.pbxproj');

  it('has the version of package.json in both configurations', () => {
    expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  it('describes only the camera and photo library permissions', () => {
    const permissions = listMatches(
      readText('ios/Tuckaway/Info.plist'),
      /NS(\w+)UsageDescription/g,
    );

    expect(permissions).toEqual(['Camera', 'PhotoLibrary']);
  });

  it('uploads to Sentry only in the Release configuration', () => {
    const disabledConfigurations = listMatches(
      project,
      /SENTRY_DISABLE_AUTO_UPLOAD = true;[^}]*};\s*name = (\w+);/g,
    );

    expect(disabledConfigurations).toEqual(['Debug']);
  });

  it('has no entitlements', () => {
    expect(project).not.toContain('CODE_SIGN_ENTITLEMENTS');
  });
});
