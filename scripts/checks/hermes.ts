import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

/** Each of these runs in Jest and in a browser, and would throw on a phone. */
const MISSING = [
  'list.toSorted();',
  "list['toSorted']();",
  'Object.groupBy(list, String);',
  'Map.groupBy(list, String);',
  'const { groupBy } = Object;',
  'map.keys().map(String);',
  'map?.values().toArray();',
  'text.matchAll(/a/g).find(Boolean);',
  'map[Symbol.iterator]().take(1);',
  'const entries = map.entries(); entries.forEach(String);',
  'Iterator.from(list);',
];
const PRESENT = [
  'Object.keys(map).map(String);',
  'const values = Object.values(map);',
  '[...map.keys()].map(String);',
  'map.keys().next();',
];

export function checkHermesLint(): string {
  const lines = [...MISSING, ...PRESENT];
  const { stdout } = spawnSync(
    'eslint',
    ['--stdin', '--stdin-filename', 'src/lib/sample.ts', '--format', 'json'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  const messages: { line: number; message: string }[] = JSON.parse(stdout)[0].messages;
  const refused = lines.filter((_, at) =>
    messages.some(({ line, message }) => line === at + 1 && message.includes('Hermes')),
  );
  assert.deepEqual(refused, MISSING);
  return `ESLint refuses ${MISSING.length} ways to call what Hermes lacks`;
}
