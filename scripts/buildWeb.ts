import assert from 'node:assert/strict';
import { generateSW } from 'workbox-build';
import { run } from './checks/tools';

const [folder = 'dist/web'] = process.argv.slice(2);

run('expo', ['export', '--platform', 'web', '--output-dir', folder]);

void generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default leaves out SQLite, which lies under assets/node_modules.
  globIgnores: ['metadata.json'],
  // A link may come with a query, such as ?ref=club.
  ignoreURLParametersMatching: [/./],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: `${folder}/sw.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A new build is fetched behind the open one, and shows at the next launch.
  skipWaiting: true,
  clientsClaim: true,
}).then(({ count, size, warnings }) => {
  assert.deepEqual(warnings, []);
  console.log(`${folder} works offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
});
