/**
 * A neural network trained on real and generated images. It sees a crop twice: scaled down, for
 * its content, and as unscaled tiles, for the traces that a generator's decoder leaves.
 */
import { CONTENT_SIDE, TILE_BYTE_LENGTH, TILE_SIDE, type CropViews } from '../cropViews';
import type { Model } from '../modelRuntime';

export async function computeClassifierLogit(
  classifier: Model,
  { content, tiles }: CropViews,
): Promise<number> {
  const tileCount = tiles.length / TILE_BYTE_LENGTH;
  const { logit } = await classifier.run({
    content: { data: content, dimensions: [1, CONTENT_SIDE, CONTENT_SIDE, 4] },
    tiles: { data: tiles, dimensions: [1, tileCount, TILE_SIDE, TILE_SIDE, 4] },
  });
  return logit[0];
}
