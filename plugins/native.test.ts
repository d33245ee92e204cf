import { readFileSync } from 'node:fs';

// `npm run check` shows that these generated files match app.json and the plugins.
const source = (path) => readFileSync(path, 'utf8');

test('iOS adopts the scene lifecycle, without which a build from Xcode 27 crashes at launch', () => {
  expect(source('ios/GuitarChordFinder/Info.plist')).toContain('UIApplicationSceneManifest');
  expect(source('ios/GuitarChordFinder/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

test("iOS explains the audio library's recording code", () => {
  expect(source('ios/GuitarChordFinder/Info.plist')).toMatch(
    /NSMicrophoneUsageDescription<\/key>\s*<string>\w/,
  );
});

test('Android is in night mode before its window is made', () => {
  expect(source('android/app/src/main/java/app/guitarchordfinder/MainApplication.kt')).toContain(
    'MODE_NIGHT_YES',
  );
});
