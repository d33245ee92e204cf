import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { checkBundles } from './bundles';
import { checkCircles } from './circles';
import { checkHermesLint } from './hermes';
import { checkAutolinking, checkNativeProjects } from './nativeProjects';
import { checkAndroidPermissions, checkIosPermissions } from './permissions';

const MAX_DEPENDENCIES = 30;

function checkLayout(): string {
  const folders = readdirSync('src').sort();
  assert.deepEqual(folders, ['components', 'lib', 'navigation', 'screens']);
  return `src/ holds ${folders.join(', ')}`;
}

function checkDependencies(): string {
  const { length } = Object.keys(dependencies);
  assert.ok(
    length <= MAX_DEPENDENCIES,
    `${length} runtime dependencies is over ${MAX_DEPENDENCIES}`,
  );
  return `${length} runtime dependencies`;
}

const CHECKS = [
  checkLayout,
  checkCircles,
  checkDependencies,
  checkHermesLint,
  checkAndroidPermissions,
  checkIosPermissions,
  checkAutolinking,
  checkNativeProjects,
  checkBundles,
];

for (const check of CHECKS) console.log(`ok: ${check()}`);
