import { readFileSync, writeFileSync } from 'node:fs';

/** Puts fitted numbers into a source file, each in place of the first `name: number` there. */
export function rewriteWeights(path: string, names: string[], values: number[]): void {
  const source = names.reduce(
    (text, name, at) => text.replace(new RegExp(`\\b${name}: -?[\\d.]+`), `${name}: ${values[at]}`),
    readFileSync(path, 'utf8'),
  );
  writeFileSync(path, source);
  console.log(`Wrote ${names.length} weights to ${path}`);
}
