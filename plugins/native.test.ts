import { readFileSync } from 'node:fs';
import { DARK, LIGHT } from '../src/lib/theme';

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

test('each launch screen, and the page, has the ground of the theme that follows it', () => {
  const ground = (folder) =>
    /"splashscreen_background">(#\w+)/.exec(
      source(`android/app/src/main/res/${folder}/colors.xml`),
    )[1];
  expect(['values', 'values-night'].map(ground)).toEqual([LIGHT.background, DARK.background]);
  expect(source('public/index.html')).toContain(
    `light-dark(${LIGHT.background}, ${DARK.background})`,
  );
  expect(source('ios/GuitarChordFinder/Info.plist')).toMatch(
    /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
  );
});

test('both phones turn, and Android keeps its activity when they do', () => {
  const manifest = source('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toMatch(/configChanges="[^"]*orientation\|screenSize[^"]*uiMode/);
  expect(source('ios/GuitarChordFinder/Info.plist')).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

test('Android keeps its activity when a pedal connects or sleeps', () => {
  expect(source('android/app/src/main/AndroidManifest.xml')).toMatch(
    /configChanges="keyboard\|keyboardHidden[^"]*\|navigation/,
  );
});
