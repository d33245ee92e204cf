import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';
import { inScratchFolder, linkedLibraries, run } from './tools';

const ANDROID_ONLY = ['expo-navigation-bar'];

export function checkAutolinking(): string {
  run('expo-modules-autolinking', ['verify']);
  const native = Object.keys(dependencies).filter((name) =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const platform of ['android', 'ios'] as const) {
    const linked = linkedLibraries(platform);
    assert.deepEqual(
      native.filter(
        (name) => !linked[name] && !(platform === 'ios' && ANDROID_ONLY.includes(name)),
      ),
      [],
      `not linked on ${platform}`,
    );
  }
  return `${native.length} native libraries are linked on the phones that they are for`;
}

/** The files under android/ and ios/ that git does not ignore, with their contents. */
function nativeFiles(root: string): Map<string, Buffer> {
  const listing = run(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', 'android', 'ios'],
    root,
  );
  return new Map(
    listing
      .trim()
      .split('\n')
      .map((file) => [file, readFileSync(join(root, file))]),
  );
}

/** Generates the projects afresh, away from the checkout, and compares them with its committed. */
export function checkNativeProjects(): string {
  return inScratchFolder((folder) => {
    for (const input of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins'])
      cpSync(input, join(folder, input), { recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
    run('git', ['init'], folder);
    run('expo', ['prebuild', '--no-install'], folder);

    const [committed, fresh] = [nativeFiles('.'), nativeFiles(folder)];
    const differing = [...new Set([...committed.keys(), ...fresh.keys()])].filter((file) => {
      const expected = fresh.get(file);
      return !expected || !committed.get(file)?.equals(expected);
    });
    assert.deepEqual(
      differing,
      [],
      'run "npx expo prebuild --clean --no-install" and commit the result',
    );
    return `android/ and ios/ match app.json in all ${committed.size} files`;
  });
}
