// valibot is one large file, and Metro bundles all of it. This writes a copy with only what the app uses.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const root = join(__dirname, '..');
const filePath = join(root, 'node_modules/.cache/valibot.js');

const words = new Set(
  readdirSync(join(root, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(join(root, 'src', file), 'utf8'))
    .filter((text) => text.includes("'valibot'"))
    .flatMap((text) => text.split(/\W+/)),
);
const used = Object.keys(require('valibot')).filter((name) => words.has(name));
const stdin = { contents: `export { ${used} } from 'valibot';`, resolveDir: root };
mkdirSync(dirname(filePath), { recursive: true });
writeFileSync(
  filePath,
  buildSync({ stdin, bundle: true, format: 'esm', write: false }).outputFiles[0].text,
);

/** Development keeps the whole library, so that a new function needs no restart. */
exports.resolveValibot = ({ dev }, name) =>
  !dev && name === 'valibot' ? { type: 'sourceFile', filePath } : undefined;
