import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns what the command prints, and throws if it fails. */
export function run(command: string, args: string[], cwd = '.'): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

export function inScratchFolder<T>(work: (folder: string) => T): T {
  const folder = mkdtempSync(join(tmpdir(), 'chord-finder-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The folders of the native libraries that a build for this platform links, by package. */
export function linkedLibraries(platform: 'android' | 'ios'): Record<string, string> {
  const ask = (command: string): string =>
    run('expo-modules-autolinking', [command, '--platform', platform, '--json']);
  const expoModules: Record<string, { path: string }> = JSON.parse(ask('search'));
  const others: Record<string, { root: string }> = JSON.parse(
    ask('react-native-config'),
  ).dependencies;
  return Object.fromEntries([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path]),
    ...Object.entries(others).map(([name, { root }]) => [name, root]),
  ]);
}
