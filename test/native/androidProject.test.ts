import { existsSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/config/theme';
import { findCaptures, readProjectFile, resolveProjectPath } from './support/projectFiles';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions(manifestText: string, attribute = '') {
  const pattern = new RegExp(`"android\\.permission\\.(\\w+)"[^>]*${attribute}`, 'g');
  return findCaptures(manifestText, pattern);
}

function readLibraryManifests() {
  return Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
    .map(readProjectFile);
}

test('the app and its libraries request only the permissions in use', () => {
  const permissions = new Set(
    [manifest, ...readLibraryManifests()].flatMap(text => listPermissions(text)),
  );
  for (const name of listPermissions(manifest, 'tools:node="remove"')) permissions.delete(name);
  expect([...permissions].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('storage permissions end with Android 9', () => {
  expect(listPermissions(manifest, 'maxSdkVersion="28"')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('backups are disabled', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('a device transfer excludes the token database and the cached files', () => {
  const [rulesName] = findCaptures(manifest, /dataExtractionRules="@(.+?)"/g);
  const rules = readProjectFile(`android/app/src/main/res/${rulesName}.xml`);
  const [transferRules] = findCaptures(rules, /<device-transfer>(.+)<\/device-transfer>/gs);
  expect(findCaptures(transferRules, /<exclude domain="(\w+)"/g)).toEqual(
    expect.arrayContaining(['database', 'file']),
  );
});

test('Android 13 and later take no screenshot for the app switcher', () => {
  expect(readProjectFile('android/app/src/main/java/app/likeness/MainActivity.kt')).toMatch(
    /SDK_INT >= Build\.VERSION_CODES\.TIRAMISU\) \{\s+setRecentsScreenshotEnabled\(false\)/,
  );
});

test('the picker makes no second copy of a photo when it looks up the original path', () => {
  const pickerSource = readProjectFile(
    'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
  );
  const [methodBody] = findCaptures(pickerSource, /String getOriginalFilePath\((.+?)return /gs);
  expect(methodBody).not.toContain('getAppSpecificStorageUri');
});

test('the build type decides whether cleartext HTTP is allowed', () => {
  expect(manifest).toMatch(/android:usesCleartextTraffic="\$\{usesCleartextTraffic\}"/);
});

test('a release build is never signed with the debug key', () => {
  expect(findCaptures(buildScript, /(\w+) \{\s+signingConfig = signingConfigs\.debug/g)).toEqual([
    'debug',
  ]);
});

test("react-native-share's FileProvider serves the cache directory", () => {
  expect(
    readProjectFile(
      'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
    ),
  ).toMatch(/<cache-path [^>]*path="\/"/);
});

test('Gradle copies an existing file for each font of the theme', () => {
  const [pathTemplate] = findCaptures(buildScript, /from "\$rootDir\/(.+)"/g);
  const weights = findCaptures(buildScript, /"(\d00[A-Za-z]+)"/g);
  const copiedFamilies = weights
    .map(weight => pathTemplate.replace(/\$\{weight\}/g, weight))
    .filter(fontPath => existsSync(resolveProjectPath('android', fontPath)))
    .map(fontPath => path.basename(fontPath, '.ttf').replace(/_\d+/, '-'));
  expect(copiedFamilies).toEqual(Object.values(fonts));
});
