import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inScratchFolder, run } from './tools';

const MAX_BYTECODE_BYTES = 4_300_000;
const MAX_ASSET_BYTES = 600_000;

type Export = { bundle: string; assets: { path: string }[] };

export function checkBundles(): string {
  return inScratchFolder((folder) => {
    run('expo', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
    const exports: Record<string, Export> = JSON.parse(
      readFileSync(join(folder, 'metadata.json'), 'utf8'),
    ).fileMetadata;
    const sizeOf = (file: string): number => statSync(join(folder, file)).size;

    const reports = ['ios', 'android'].map((platform) => {
      const { bundle, assets } = exports[platform];
      const assetBytes = assets.reduce((sum, { path }) => sum + sizeOf(path), 0);
      const report = `${platform} has ${sizeOf(bundle)} bytes of Hermes bytecode and ${assetBytes} of assets`;
      assert.match(bundle, /\.hbc$/);
      assert.ok(sizeOf(bundle) <= MAX_BYTECODE_BYTES && assetBytes <= MAX_ASSET_BYTES, report);
      return report;
    });
    return reports.join('; ');
  });
}
