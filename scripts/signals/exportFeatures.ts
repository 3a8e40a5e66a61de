/**
 * Computes the classical signals' features for the training cache with the app's own code.
 * For each shard it writes `<shard>.<signal>.f32`: one row of float32 features per sample.
 */
import fs from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { CONTENT_SIDE, TILE_BYTE_LENGTH } from '@/lib/detection/cropViews';
import { FEATURE_EXTRACTORS } from '@/lib/detection/signals/classicalSignals';
import { createCropPlanes, MEASURED_TILE_INDICES } from '@/lib/detection/signals/cropPlanes';
import { CLASSICAL_SIGNAL_KEYS } from '@/lib/detection/signalScore';
import { exitWithError } from '@/scripts/node/commandLine';

const TILE_PIXEL_COUNT = TILE_BYTE_LENGTH / 4;

interface ShardIndex {
  tile_count: number;
  samples: unknown[];
}

/** Reads `pixelCount` RGB pixels from `firstPixel` of a file, as RGBA. */
function readPixels(descriptor: number, firstPixel: number, pixelCount: number): Uint8Array {
  const rgb = new Uint8Array(3 * pixelCount);
  fs.readSync(descriptor, rgb, 0, rgb.length, 3 * firstPixel);
  const rgba = new Uint8Array(4 * pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    rgba[4 * index] = rgb[3 * index];
    rgba[4 * index + 1] = rgb[3 * index + 1];
    rgba[4 * index + 2] = rgb[3 * index + 2];
  }
  return rgba;
}

async function exportShard(shardPath: string, outputPath: string): Promise<void> {
  const index: ShardIndex = JSON.parse(fs.readFileSync(`${shardPath}.json`, 'utf8'));
  const contentFile = fs.openSync(`${shardPath}.content.u8`, 'r');
  const tileFile = fs.openSync(`${shardPath}.tiles.u8`, 'r');
  const tiles = new Uint8Array((Math.max(...MEASURED_TILE_INDICES) + 1) * TILE_BYTE_LENGTH);

  const rows: number[][][] = [];
  for (const sampleIndex of index.samples.keys()) {
    MEASURED_TILE_INDICES.forEach((gridIndex, cachedIndex) => {
      const firstPixel = (sampleIndex * index.tile_count + cachedIndex) * TILE_PIXEL_COUNT;
      tiles.set(readPixels(tileFile, firstPixel, TILE_PIXEL_COUNT), gridIndex * TILE_BYTE_LENGTH);
    });
    const content = readPixels(contentFile, sampleIndex * CONTENT_SIDE ** 2, CONTENT_SIDE ** 2);
    const planes = createCropPlanes({ content, tiles });
    rows.push(
      await Promise.all(CLASSICAL_SIGNAL_KEYS.map((key) => FEATURE_EXTRACTORS[key](planes))),
    );
  }
  [contentFile, tileFile].forEach(fs.closeSync);

  CLASSICAL_SIGNAL_KEYS.forEach((key, keyIndex) => {
    const features = Float32Array.from(rows.flatMap((row) => row[keyIndex]));
    fs.writeFileSync(`${outputPath}.${key}.f32`, features);
  });
  fs.copyFileSync(`${shardPath}.json`, `${outputPath}.json`);
}

async function exportFeatures(cacheDirectory: string, outputDirectory: string): Promise<void> {
  for (const split of ['tuning', 'train']) {
    fs.mkdirSync(path.join(outputDirectory, split), { recursive: true });
    for (const fileName of fs.readdirSync(path.join(cacheDirectory, split))) {
      const shard = path.join(split, path.basename(fileName, '.json'));
      const outputPath = path.join(outputDirectory, shard);
      if (!fileName.endsWith('.json') || fs.existsSync(`${outputPath}.json`)) continue;
      await exportShard(path.join(cacheDirectory, shard), outputPath);
      console.log(shard);
    }
  }
}

program
  .name('export:features')
  .argument('<cache-directory>')
  .argument('<output-directory>', 'shards that are already in it are skipped')
  .action(exportFeatures)
  .parseAsync()
  .catch(exitWithError);
