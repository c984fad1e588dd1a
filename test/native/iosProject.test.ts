import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/config/theme';
import { findCaptures, readProjectFile, resolveProjectPath } from './support/projectFiles';

const infoPlist = readProjectFile('ios/Likeness/Info.plist');
const xcodeProject = readProjectFile('ios/Likeness.xcodeproj/project.pbxproj');
const fontPaths = findCaptures(xcodeProject, /path = "(.+\.ttf)"/g);

function getBoolean(key: string) {
  return JSON.parse(findCaptures(infoPlist, new RegExp(`<key>${key}</key>\\s*<(\\w+)/>`, 'g'))[0]);
}

test('only the camera and the photo library have usage descriptions', () => {
  expect(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual([
    'Camera',
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ]);
});

test('the session token is excluded from backups', () => {
  expect(getBoolean('RCTAsyncStorageExcludeFromBackup')).toBe(true);
});

test.each([
  ['sceneDidEnterBackground', 'addSubview(snapshotCoverView)'],
  ['sceneWillEnterForeground', 'snapshotCoverView.removeFromSuperview()'],
])("%s calls %s for the app switcher's snapshot", (methodName, expectedCall) => {
  const sceneDelegate = readProjectFile('ios/Likeness/SceneDelegate.swift');
  const methodPattern = new RegExp(`func ${methodName}(.+?)\\n  }`, 'gs');
  expect(findCaptures(sceneDelegate, methodPattern)[0]).toContain(expectedCall);
});

test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])('%s is off by default', key => {
  expect(getBoolean(key)).toBe(false);
});

test('only the Debug configuration enables local HTTP', () => {
  expect(xcodeProject).toMatch(/CONFIGURATION\\" = Debug \]; then\\n +plutil .+LocalNetworking/);
});

test('Info.plist registers every bundled font and the icon font', () => {
  const expected = [...fontPaths.map(fontPath => path.basename(fontPath)), 'Lucide.ttf'];
  expect(findCaptures(infoPlist, /<string>(.+\.ttf)</g).sort()).toEqual(expected.sort());
});

test.each(Object.values(fonts))('a bundled font has the PostScript name %s', fontFamily => {
  const encodedName = Buffer.from(fontFamily, 'utf16le').swap16();
  const matchingPaths = fontPaths.filter(fontPath =>
    readFileSync(resolveProjectPath('ios', fontPath)).includes(encodedName),
  );
  expect(matchingPaths).toHaveLength(1);
});
