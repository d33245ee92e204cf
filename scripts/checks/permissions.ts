import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { linkedLibraries } from './tools';

function permissionTags(manifest: string): { name: string; isRemoved: boolean }[] {
  const tags = readFileSync(manifest, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: /android:name="([^"]+)"/.exec(tag)![1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Merges the manifests of the app and its npm libraries. Maven libraries need a real build. */
export function checkAndroidPermissions(): string {
  const libraries = Object.values(linkedLibraries('android')).map(
    (root) => `${root}/android/src/main/AndroidManifest.xml`,
  );
  const ours = ['main', 'release'].map(
    (variant) => `android/app/src/${variant}/AndroidManifest.xml`,
  );
  const tags = [...ours, ...libraries.filter(existsSync)].flatMap(permissionTags);
  const left = new Set(tags.map(({ name }) => name));
  for (const { name, isRemoved } of tags) if (isRemoved) left.delete(name);
  assert.deepEqual([...left], ['android.permission.VIBRATE']);
  return 'the Android release asks only for VIBRATE';
}

export function checkIosPermissions(): string {
  // The purpose string is for Apple's upload check, which sees the audio library's recording code.
  assert.deepEqual(
    readFileSync('ios/GuitarChordFinder/Info.plist', 'utf8').match(
      /\w+UsageDescription|UIBackgroundModes/g,
    ),
    ['NSMicrophoneUsageDescription'],
  );
  assert.doesNotMatch(
    readFileSync('ios/GuitarChordFinder/GuitarChordFinder.entitlements', 'utf8'),
    /<key>/,
  );
  return 'iOS asks for no permission or background mode';
}
