const { execSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const APP_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.resolve(require.resolve('expo/package.json'), '../..');

let outputDirectory;
let moduleFiles;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hourwick-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(APP_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  fs.symlinkSync(MODULES_DIRECTORY, path.join(outputDirectory, 'node_modules'), 'junction');
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo prebuild --no-install', { cwd: outputDirectory, env, stdio: 'pipe' });
  moduleFiles = fs.readdirSync(MODULES_DIRECTORY, { recursive: true });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

const readOutputFile = (file) => fs.readFileSync(path.join(outputDirectory, file), 'utf8');
const listMatches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
const listPermissions = (manifest) => listMatches(manifest, /<uses-permission\s+android:name="([^"]+)"/g);

/** Returns the concatenated contents of every dependency file whose path ends with `suffix`. */
function readDependencyFiles(suffix) {
  return moduleFiles
    .filter((file) => file.endsWith(path.normalize(suffix)) && !file.startsWith('@hourwick'))
    .map((file) => fs.readFileSync(path.join(MODULES_DIRECTORY, file), 'utf8'))
    .join('\n');
}

describe('Android', () => {
  const readMainManifest = () => readOutputFile('android/app/src/main/AndroidManifest.xml');

  it('keeps only the notification and vibration permissions in a release', () => {
    const requested = listPermissions(
      readMainManifest() + readDependencyFiles('android/src/main/AndroidManifest.xml'),
    );
    const removed = listMatches(
      readOutputFile('android/app/src/release/AndroidManifest.xml'),
      /android:name="([^"]+)" tools:node="remove"/g,
    );
    expect(requested.filter((permission) => !removed.includes(permission))).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps INTERNET in development builds, for Metro', () => {
    expect(listPermissions(readMainManifest())).toContain('android.permission.INTERNET');
  });

  it('limits SCHEDULE_EXACT_ALARM to SDK 32', () => {
    expect(readMainManifest()).toContain('SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"');
  });

  it('disables cloud backup', () => {
    expect(readMainManifest()).toContain('android:allowBackup="false"');
  });

  it('clears a redelivered launch URL before the activity is created', () => {
    expect(readOutputFile('android/app/src/main/java/app/hourwick/MainActivity.kt')).toMatch(
      /intent\.data = null[^}]+super\.onCreate/,
    );
  });

  it.each(['splashscreen_background', 'activityBackground'])('sets %s to the dark background', (name) => {
    expect(readOutputFile('android/app/src/main/res/values/colors.xml')).toContain(`"${name}">#0A0A10<`);
  });
});

describe('iOS', () => {
  const readPrivacyManifest = () => readOutputFile('ios/Hourwick/PrivacyInfo.xcprivacy');

  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(listMatches(readOutputFile('ios/Hourwick/Hourwick.entitlements'), /<key>(.+)<\/key>/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPrivacyManifest()).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(readPrivacyManifest()).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares the same API categories and reasons as the dependencies', () => {
    const listStrings = (plist) => listMatches(plist, /<string>(.+?)<\/string>/g);
    expect(listStrings(readPrivacyManifest())).toEqual(
      listStrings(readDependencyFiles('PrivacyInfo.xcprivacy')),
    );
  });

  it('has no permission usage descriptions', () => {
    expect(readOutputFile('ios/Hourwick/Info.plist')).not.toContain('UsageDescription');
  });
});
