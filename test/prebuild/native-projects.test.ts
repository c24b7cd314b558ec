// Generates the Android and iOS projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';

import plist from '@expo/plist';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

const projectDirectory = mkdtempSync(join(tmpdir(), 'duskdial-prebuild-'));
after(() => rmSync(projectDirectory, { recursive: true }));

function runCommand(...commandArguments) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', commandArguments, { cwd: projectDirectory, env, encoding: 'utf8' });
}

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function listLinkedPackages(platform) {
  const readJson = (command) =>
    JSON.parse(runCommand('expo-modules-autolinking', command, '--platform', platform, '--json'));
  const expoPackages = readJson('resolve').modules.map(({ packageName }) => packageName);
  return [...expoPackages, ...Object.keys(readJson('react-native-config').dependencies)];
}

function listPermissions(manifestText, attributePattern = /./) {
  const elements = manifestText.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => attributePattern.test(element))
    .map((element) => /name="[\w.]*\.(\w+)"/.exec(element)[1]);
}

for (const name of ['package.json', 'app.config.js', 'assets', 'modules']) {
  cpSync(name, join(projectDirectory, name), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
runCommand('expo', 'prebuild', '--no-install');

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = plist.parse(readProjectFile('ios/Duskdial/Info.plist'));
const linkedPackages = { android: listLinkedPackages('android'), ios: listLinkedPackages('ios') };

for (const platform of ['android', 'ios']) {
  test(`both local modules autolink on ${platform}`, () => {
    assert.deepEqual(difference(['ape-decoder', 'device-audio'], linkedPackages[platform]), []);
  });
}

test('Android requests only the permissions that the app uses, counting those of its libraries', () => {
  const libraryManifests = linkedPackages.android
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readProjectFile);

  const declaredPermissions = listPermissions([manifest, ...libraryManifests].join());
  const permissions = difference(
    declaredPermissions,
    listPermissions(manifest, /tools:node="remove"/),
  );

  assert.deepEqual(uniq(permissions).sort(), [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_AUDIO',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android declares a media playback foreground service', () => {
  assert.match(manifest, /<service [^>]*android:foregroundServiceType="mediaPlayback"/);
});

test('Android allows http radio', () => {
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
});

test('Android bundles the notification sound', () => {
  assert.ok(existsSync(join(projectDirectory, 'android/app/src/main/res/raw/alarm_tone.wav')));
});

test('iOS plays audio in the background', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
});

test('iOS asks only for the music library, and for the local network in development', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys, ['NSAppleMusicUsageDescription', 'NSLocalNetworkUsageDescription']);
});

test('iOS shares the Documents directory with a computer', () => {
  assert.equal(infoPlist.UIFileSharingEnabled, true);
});

test('iOS allows http radio', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, true);
});

test('iOS bundles the notification sound', () => {
  assert.match(
    readProjectFile('ios/Duskdial.xcodeproj/project.pbxproj'),
    /alarm_tone\.wav in Resources/,
  );
});

test('iOS may deliver time-sensitive notifications', () => {
  const entitlements = plist.parse(readProjectFile('ios/Duskdial/Duskdial.entitlements'));

  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
});
